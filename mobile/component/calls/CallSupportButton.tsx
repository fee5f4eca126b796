import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallControl, type CallLook } from './CallControl';
import { CallSheet } from './CallSheet';
import { useSupportCall } from './useCall';

export function CallSupportButton({ label, ...look }: CallLook): ReactNode {
  const { t } = useTranslation();
  const call = useSupportCall();
  return (
    <>
      <CallControl {...look} call={call} label={label ?? t('calls.callSupport')} />
      <CallSheet call={call} toSupport />
    </>
  );
}
