import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/component/calls/ContactRow';
import { Button, ErrorLine } from '@/component/common';
import { useCancelling } from '@/component/jobs/useCancelling';
import { useCancelRide } from './queries';

/** In the footer, so that no small screen hides Call from someone at the kerb. */
export function RideActions({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  const { confirm, tooLate } = useCancelling(ride.canCancel);
  // Not a toast: if only the answer was lost, the error goes with this screen.
  const cancel = useCancelRide({
    inlineError: true,
  });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('rides.cancel.title'),
      body: t('rides.cancel.body'),
      confirmLabel: t('rides.cancel.confirm'),
      cancelLabel: t('rides.cancel.keep'),
      danger: true,
    });
    if (sure) cancel.mutate({ params: { id: ride.id } });
  };
  return (
    <>
      {ride.canCancel && <ErrorLine error={cancel.error} className="justify-center" />}
      {tooLate && ride.status === 'arrived' && (
        <ErrorLine message={t('jobs.tooLateToCancel')} className="justify-center" />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {ride.status !== 'on_trip' && (
          <Button
            variant="secondary"
            label={t('rides.cancel.label')}
            busy={cancel.isPending}
            disabled={!ride.canCancel}
            onPress={ask}
            className="shrink grow"
          />
        )}
        <ContactRow job={ride} to="driver" label={t('calls.call')} className="grow" />
      </View>
    </>
  );
}
