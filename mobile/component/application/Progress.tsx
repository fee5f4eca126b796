import type { Application } from '@moto/contract/applications';
import { driverStatus, type DriverStatus } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepBar } from '@/component/common';
import { formatDateTime } from '@/utils/format';

const steps = driverStatus.exclude(['rejected']).options;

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
