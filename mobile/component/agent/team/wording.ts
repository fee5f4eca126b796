import { t } from 'i18next';

/** A first name can be changed or shared, so the start of the agent's handle goes with it. */
export function agentLabel(handle: string, firstName: string | null): string {
  return `${firstName ?? t('agent.deletedAccount')} #${handle.slice(0, 4).toUpperCase()}`;
}
