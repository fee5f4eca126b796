import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { DetailPane } from '../DetailPane';
import { DriverPanel } from '../drivers/DriverPanel';
import { useDeskJob } from '../queries';
import { Contacts } from './Contacts';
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
          {job.attention && <Banner tone="danger" icon="alert-circle" title={t(`agent.attention.${job.attention}`)} />}
          <JobFacts job={job} />
          <Contacts job={job} />
          <Remedies job={job} />
          {job.driver && <DriverPanel driver={job.driver} />}
          <Timeline entries={job.timeline} />
        </>
      )}
    </DetailPane>
  );
}
