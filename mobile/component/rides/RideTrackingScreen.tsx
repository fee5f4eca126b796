import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '@/component/common';
import { useLeadToFeedback } from '@/component/feedback/useLeadToFeedback';
import { useOwnRide } from '@/component/jobs/queries';
import type { ScreenProps } from '@/services/navigation';
import { isFromThisRun } from '@/services/queryClient';
import { EndedRide } from './EndedRide';
import { LiveRide } from './LiveRide';

export default function RideTrackingScreen({ route, navigation }: ScreenProps<'RideTracking'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useOwnRide(id);
  const ride = query.data;
  useLeadToFeedback({
    jobId: id,
    kind: 'ride',
    running: ride?.endedAt === null && isFromThisRun(query),
    // A changed fare must be seen first.
    finished: ride?.status === 'completed' && ride.fareKurus === ride.estimateKurus,
  });

  if (!ride) {
    return (
      <Screen title={t('rides.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!ride.endedAt) return <LiveRide ride={ride} />;
  return <EndedRide ride={ride} onAgain={() => navigation.replace('RideRequest', { again: id })} />;
}
