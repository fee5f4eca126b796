import type { JobKind } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useRatingsDue } from './queries';

interface Props extends Pick<ButtonProps, 'variant' | 'small' | 'className'> {
  jobId: string;
  kind: JobKind;
}

/** Draws nothing unless feedback is due. A whole list of them shares one request. */
export function RateButton({ jobId, kind, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const due = useRatingsDue();
  if (!due.data?.items.some(({ id }) => id === jobId)) return null;
  return (
    <Button
      label={t(`feedback.rate.${kind}`)}
      icon="star"
      onPress={() => goTo('Feedback', { jobId, kind })}
      {...look}
    />
  );
}
