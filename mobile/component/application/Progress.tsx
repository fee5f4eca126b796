import type { Application } from '@moto/contract/applications';
import { documentType, driverStatus, type DriverStatus } from '@moto/contract/driving';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Card, ProgressRing, StepBar, Text, type ArtName } from '@/component/common';
import { formatDateTime } from '@/utils/format';

const steps = driverStatus.exclude(['rejected']).options;

const pictures: Record<DriverStatus, ArtName> = {
  draft: 'id-card',
  submitted: 'hourglass',
  interview: 'clipboard',
  test: 'motorcycle',
  approved: 'party',
  rejected: 'warning',
};

export function ApplicationSteps({ status }: { status: DriverStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'rejected') return null;
  const current = status === 'approved' ? steps.length : steps.indexOf(status);
  return <StepBar steps={steps.map((step) => t(`application.step.${step}`))} current={current} icon="document-text" />;
}

/** "Tomorrow 14:30 · Kadıköy office". */
export function interviewLine({ at, place }: NonNullable<Application['interview']>): string {
  return place ? `${formatDateTime(at)} · ${place}` : formatDateTime(at);
}

function whatComesNext({ status, interview, testPassed, missing }: Application): string {
  if (status === 'interview' && interview) return interviewLine(interview);
  if (status === 'test' && testPassed !== null) return t(`application.next.${testPassed ? 'passed' : 'failed'}`);
  if (status === 'draft' && missing.length === 0) return t('application.next.ready');
  return t(`application.next.${status}`);
}

function headline({ status, missing }: Application): string {
  if (status !== 'draft') return t(`application.status.${status}`);
  return missing.length === 0 ? t('application.ready') : t('application.toGo', { count: missing.length });
}

/** Where the application stands, and what happens next. */
export function Standing({ application }: { application: Application }): ReactNode {
  useTranslation();
  const { status, missing, notes } = application;
  const all = documentType.options.length;
  const present = documentType.options.filter((type) => !missing.includes(type)).length;
  return (
    <Card tone={status === 'rejected' ? 'trouble' : 'live'} className="flex-row items-center gap-3">
      {status === 'draft' && (
        <ProgressRing share={present / all}>
          <Text variant="strong" maxFontSizeMultiplier={1.2}>{`${present}/${all}`}</Text>
        </ProgressRing>
      )}
      <View role="status" className="flex-1 gap-0.5">
        <Text variant="heading">{headline(application)}</Text>
        {notes && (status === 'approved' || status === 'rejected') ? <Text>{notes}</Text> : null}
        <Text variant="small">{whatComesNext(application)}</Text>
      </View>
      <Art name={pictures[status]} size={56} />
    </Card>
  );
}
