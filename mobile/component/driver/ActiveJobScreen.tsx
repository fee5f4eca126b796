import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '@/component/common';
import { isRefusal } from '@/services/attempts';
import type { ScreenProps } from '@/services/navigation';
import { useObservable } from '@/utils/observable';
import { CashStage } from './CashStage';
import { JobCancelled, JobFinished, JobGone } from './JobEndings';
import { outbox, type Step } from './outbox';
import { useDriverJob } from './queries';
import { RunningJob } from './RunningJob';
import { savedJobs } from './savedJobs';
import { breakOf, currentStage } from './stages';

function Job({ job, steps }: { job: DriverJob; steps: Step[] }): ReactNode {
  const [stage, broke] = [currentStage(job, steps), breakOf(job, steps)];
  if (broke === 'handedBack') return <JobGone />;
  if (broke === 'cancelled') return <JobCancelled job={job} />;
  if (!stage) return <JobFinished job={job} unpaid={broke === 'unpaid'} />;
  return stage === 'cash' ? <CashStage job={job} steps={steps} /> : <RunningJob job={job} stage={stage} />;
}

/** One screen for a delivery and a ride, from acceptance to the last word. */
export default function ActiveJobScreen({ route: { params } }: ScreenProps<'ActiveJob'>): ReactNode {
  const { t } = useTranslation();
  const { kind, id } = params;
  // Read beside the job, or a step would leave the outbox a frame before its answer shows.
  const steps = useObservable(outbox);
  const query = useDriverJob(kind, id);
  const saved = useObservable(savedJobs)[id];
  // A step that is still on its way can bring back a job that was lost to silence.
  const gone = (isRefusal(query.error) || query.data === null) && !steps.some(({ jobId }) => jobId === id);
  if (gone) return <JobGone />;
  const job = query.data ?? saved;
  if (job) return <Job key={id} job={job} steps={steps} />;
  return (
    <Screen title={t('driver.job.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
