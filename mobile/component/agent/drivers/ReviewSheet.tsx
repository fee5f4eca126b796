import type { DriverDocument } from '@moto/contract/applications';
import { documentReview, type DeskApplication, type DocumentReview } from '@moto/contract/desk-drivers';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { printedDate, typedDate } from '@/component/application/typed';
import { Banner, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { useReviewDocument } from '../queries';
import { DocumentPhoto, type PhotoState } from './DocumentPhoto';
import { Verdicts } from './Verdicts';

const reviewForm = documentReview.omit({ verdict: true }).extend({ expiresOn: typedDate.optional() });

interface Props {
  file: DeskApplication;
  document: DriverDocument;
  onClose: () => void;
}

export function ReviewSheet({ file, document: { id, type, hasPhoto, expiresOn, note }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`application.requirement.${type}`);
  const [photo, setPhoto] = useState<PhotoState>('loading');
  const plate = type === 'registration' ? file.plate : null;
  const firstName = type === 'identity' ? file.firstName : null;
  const { control, handleSubmit } = useSchemaForm(reviewForm, {
    note,
    expiresOn: expiresOn ? printedDate(expiresOn) : undefined,
    plate: plate ?? undefined,
    firstName: firstName ?? undefined,
  });
  const typedNote = useWatch({ control, name: 'note' }) ?? '';
  const review = useReviewDocument({
    inlineError: true,
    onSuccess: onClose,
  });
  const give = (verdict: DocumentReview['verdict']): Promise<void> =>
    handleSubmit((fields) => review.mutate({ params: { id }, body: { ...fields, verdict } }))();
  const reviewable = file.status !== 'rejected';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        reviewable && (
          <Verdicts
            mutation={review}
            mayApprove={!hasPhoto || photo === 'shown'}
            onGive={(approves) => give(approves ? 'ok' : 'rejected')}
          />
        )
      }
    >
      {hasPhoto ? (
        <DocumentPhoto path={`/desk/documents/${id}/photo`} label={title} state={photo} onChange={setPhoto} />
      ) : (
        <Banner tone="neutral" icon="eye-off-outline" title={t('agent.drivers.noPhoto')} />
      )}
      {reviewable && (
        <>
          {expiresOn && (
            <FormField control={control} name="expiresOn" label={t('application.expiry')} inputMode="decimal" />
          )}
          {firstName ? (
            <FormField control={control} name="firstName" label={t('auth.firstName')} autoCapitalize="words" />
          ) : null}
          {plate && (
            <FormField
              control={control}
              name="plate"
              label={t('application.requirement.plate')}
              autoCapitalize="characters"
            />
          )}
          <FormField
            control={control}
            name="note"
            label={t('agent.drivers.reason')}
            hint={t('agent.drivers.applicantReads')}
          />
          <ContactWarning text={typedNote} />
        </>
      )}
    </Sheet>
  );
}
