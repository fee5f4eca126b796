import { policy } from '@moto/contract/policy';
import type { CustomerRide } from '@moto/contract/rides';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, QueryView, Screen } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';
import { showToast } from '@/services/toast';
import { formatMoney } from '@/utils/format';
import { EndedRide } from './EndedRide';
import { LiveRide } from './LiveRide';

/** A ride that completes before the customer's eyes leads to Feedback, unless a changed fare must be seen first. */
function useCompletion(ride: CustomerRide | null | undefined, toFeedback: () => void): void {
  const { t } = useTranslation();
  const [watched, setWatched] = useState(false);
  if (ride && !ride.endedAt && !watched) setWatched(true);
  const due = useIsFocused() && watched && ride?.status === 'completed' && ride.fareKurus === ride.estimateKurus;
  const leave = useEffectEvent(() => {
    if (ride?.paymentStatus === 'cash_due') {
      showToast({ title: t('rides.payCash', { fare: formatMoney(ride.fareKurus) }) });
    }
    toFeedback();
  });
  useEffect(() => {
    if (due) leave();
  }, [due]);
}

export default function RideTrackingScreen({ route, navigation }: ScreenProps<'RideTracking'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useApiQuery(
    'GET /rides/:id',
    { params: { id } },
    {
      refetchInterval: ({ state }) => (state.data?.endedAt ? false : policy.jobs.refetchMs),
      select: (view) => (view.audience === 'customer' ? view : null),
    },
  );
  const ride = query.data;
  useCompletion(ride, () => navigation.replace('Feedback', { jobId: id, kind: 'ride' }));

  if (!ride) {
    return (
      <Screen title={t('rides.title')}>
        <QueryView query={query}>{() => <ErrorState error={null} onRetry={query.refetch} />}</QueryView>
      </Screen>
    );
  }
  if (!ride.endedAt) return <LiveRide ride={ride} />;
  return <EndedRide ride={ride} onAgain={() => navigation.replace('RideRequest', { again: id })} />;
}
