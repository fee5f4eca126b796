import type { DriverJob } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, Skeleton } from '@/component/common';
import { jobRoutes, outbox } from '@/services/driverSteps';
import type { ScreenProps } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';
import { useObservable } from '@/utils/observable';
import { CashStage, JobFinished, JobLost } from './JobEndings';
import { RunningJob } from './RunningJob';
import { currentStage, wasCancelled } from './stages';
import { useDriverHome } from './useDriverHome';

/** One screen for a delivery and a ride, from acceptance to the last word. */
export default function ActiveJobScreen({ route: { params } }: ScreenProps<'ActiveJob'>): ReactNode {
  const { t } = useTranslation();
  const { kind, id } = params;
  const accepted = useDriverHome().data?.job;
  const query = useApiQuery(
    jobRoutes[kind],
    { params: { id } },
    {
      initialData: accepted?.id === id ? accepted : undefined,
      initialDataUpdatedAt: 0,
      refetchInterval: policy.jobs.refetchMs,
      // The door leaves memory with the screen.
      gcTime: 0,
      select: (view): DriverJob | null => (view.audience === 'driver' ? view : null),
    },
  );
  const job = query.data;
  const { steps } = useObservable(outbox);

  if (query.error?.code === 'not_found' || job === null) return <JobLost why="gone" />;
  if (!job) {
    return (
      <Screen title={t('driver.job.title')}>
        <QueryView query={query}>{() => <Skeleton />}</QueryView>
      </Screen>
    );
  }
  if (wasCancelled(job)) return <JobLost why="cancelled" />;
  const stage = currentStage(job, steps);
  if (!stage) return <JobFinished job={job} />;
  return stage === 'cash' ? <CashStage job={job} /> : <RunningJob key={id} job={job} stage={stage} />;
}
