import { documentReview, type DeskApplication } from '@moto/contract/desk-drivers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { useReviewPortrait } from '../queries';
import { DocumentPhoto, type PhotoState } from './DocumentPhoto';
import { Verdicts } from './Verdicts';

const noteForm = documentReview.pick({ note: true });

interface Props {
  file: DeskApplication;
  version: string;
  onClose: () => void;
}

export function PortraitReviewSheet({ file: { id, status }, version, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('application.requirement.portrait');
  const [photo, setPhoto] = useState<PhotoState>('loading');
  const { control, handleSubmit } = useSchemaForm(noteForm, { note: '' });
  const review = useReviewPortrait({ inlineError: true, onSuccess: onClose });
  const give = (approves: boolean): Promise<void> =>
    handleSubmit(({ note }) =>
      review.mutate({ params: { id }, body: { note, version, verdict: approves ? 'ok' : 'rejected' } }),
    )();
  const reviewable = status !== 'rejected';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={reviewable && <Verdicts mutation={review} mayApprove={photo === 'shown'} onGive={give} />}
    >
      <DocumentPhoto
        path={`/desk/drivers/${id}/portrait?v=${version}`}
        label={title}
        state={photo}
        onChange={setPhoto}
      />
      {reviewable && (
        <FormField
          control={control}
          name="note"
          label={t('agent.drivers.reason')}
          hint={t('agent.drivers.applicantReads')}
        />
      )}
    </Sheet>
  );
}
