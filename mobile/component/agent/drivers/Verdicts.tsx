import { useState, type ReactNode } from 'react';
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
  const [approves, setApproves] = useState(false);
  const give = (verdict: boolean): unknown => {
    setApproves(verdict);
    return onGive(verdict);
  };
  return (
    <>
      <ErrorLine error={error} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Button
          variant="danger"
          label={t('agent.drivers.reject')}
          busy={isPending && !approves}
          disabled={isPending && approves}
          onPress={() => give(false)}
          className="grow"
        />
        <Button
          label={t('agent.drivers.approve')}
          busy={isPending && approves}
          disabled={(isPending && !approves) || !mayApprove}
          onPress={() => give(true)}
          className="grow"
        />
      </View>
    </>
  );
}
