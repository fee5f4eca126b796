import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/component/common';
import { errorMessage } from '@/services/errors';
import { useCallDuty, useSetCallDuty } from './queries';

/** Whether the call centre's calls ring this agent's phone. `dark` is for a night card. */
export function OnDutySwitch(look: { dark?: boolean; className?: string }): ReactNode {
  const { t } = useTranslation();
  const { data: duty, error } = useCallDuty();
  const change = useSetCallDuty();
  const state = duty && t(`calls.duty.${duty.onDuty ? 'on' : duty.othersOnDuty > 0 ? 'off' : 'nobody'}`);
  return (
    <SwitchRow
      {...look}
      icon="headset"
      label={t('calls.duty.label')}
      hint={error ? errorMessage(error) : state}
      value={duty?.onDuty ?? false}
      disabled={change.isPending}
      onChange={(onDuty) => change.mutate({ body: { onDuty } })}
    />
  );
}
