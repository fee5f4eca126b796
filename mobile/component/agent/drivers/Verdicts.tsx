import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorLine } from '@/component/common';

interface Props {
  mutation: { error: unknown; isPending: boolean };
  mayApprove?: boolean;
  onGive: (approves: boolean) => unknown;
}

/** Reject and Approve, for the foot of a sheet. */
export function Verdicts({ mutation: { error, isPending }, mayApprove = true, onGive }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorLine error={error} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Button
          variant="danger"
          label={t('agent.drivers.reject')}
          disabled={isPending}
          onPress={() => onGive(false)}
          className="grow"
        />
        <Button
          label={t('agent.drivers.approve')}
          disabled={isPending || !mayApprove}
          onPress={() => onGive(true)}
          className="grow"
        />
      </View>
    </>
  );
}
