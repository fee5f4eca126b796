import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallControl, type CallLook } from './CallControl';
import { CallSheet } from './CallSheet';
import { connectTicketCall } from './queries';
import { useCall } from './useCall';

/** An agent's masked call to the owner of a ticket. */
export function CallBackButton({ ticketId, label, small = true, ...look }: CallLook & { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const call = useCall(() => connectTicketCall(ticketId));
  return (
    <>
      <CallControl {...look} call={call} small={small} label={label ?? t('calls.callBack')} />
      <CallSheet call={call} />
    </>
  );
}
