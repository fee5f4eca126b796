import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { formatTime } from '@/utils/format';
import { OfferButton } from '../city/OfferButton';
import { DetailPane } from '../DetailPane';
import { DriverPanel } from '../drivers/DriverPanel';
import { DriverSeal } from '../privacy/DriverSeal';
import { useDeskJob } from '../queries';
import { Contacts } from './Contacts';
import { CustomerPanel } from './CustomerPanel';
import { JobFacts } from './JobFacts';
import { Remedies } from './Remedies';
import { Timeline } from './Timeline';

export function JobDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDeskJob(id);
  return (
    <DetailPane query={query}>
      {(job) => (
        <>
          {job.alerts.map(({ id, reason, openedAt, seenAt }) => (
            <Banner
              key={id}
              tone={seenAt ? 'brand' : 'danger'}
              icon={seenAt ? 'eye-outline' : 'alert-circle'}
              title={t(`agent.attention.${reason}`)}
              body={t(seenAt ? 'agent.alertSeen' : 'agent.alertSince', { time: formatTime(openedAt) })}
            />
          ))}
          <JobFacts job={job} />
          {job.waiting && <OfferButton jobId={job.id} />}
          <Contacts job={job} />
          <Remedies job={job} />
          <CustomerPanel job={job} />
          {job.driver && <DriverPanel driver={job.driver} />}
          <DriverSeal key={job.id} jobId={job.id} />
          <Timeline entries={job.timeline} />
        </>
      )}
    </DetailPane>
  );
}
