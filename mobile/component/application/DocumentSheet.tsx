import { expiringDocuments, SCAN_KEPT_DAYS, type DriverDocument } from '@moto/contract/applications';
import type { DocumentType } from '@moto/contract/driving';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, ChoiceRow, Footnote } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import type { PickedFile } from '@/services/files';
import { documentIcons } from './documents';
import { PhotoSheet } from './PhotoSheet';
import { useSendDocument } from './queries';
import { printedDate, typedDate } from './typed';
import { useUpload } from './useUpload';

const expiryForm = z.object({ expiresOn: typedDate.optional() });

interface Props {
  type: DocumentType;
  current: DriverDocument | undefined;
  onClose: () => void;
}

export function DocumentSheet({ type, current, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const expires = expiringDocuments.includes(type);
  const needsConsent = type === 'criminal_record';
  const [consents, setConsents] = useState(false);
  const [askedToConsent, setAskedToConsent] = useState(false);
  // A better photo of the same document has the same date.
  const sameDate = current?.status !== 'ok' && !current?.expired && current?.expiresOn;
  const { control, handleSubmit } = useSchemaForm(
    expiryForm,
    expires ? { expiresOn: sameDate ? printedDate(sameDate) : '' } : {},
  );
  const upload = useUpload(useSendDocument({ inlineError: true, onSuccess: onClose }));
  const save = async (file: PickedFile): Promise<void> => {
    // Without consent, the scan must not even leave the phone.
    if (needsConsent && !consents) return setAskedToConsent(true);
    const consent = consents ? 'true' : undefined;
    await handleSubmit(({ expiresOn }) => upload.send({ query: { type, expiresOn, consent }, file }))();
  };
  const unconsented = askedToConsent && !consents;

  return (
    <PhotoSheet
      of={type}
      icon={documentIcons[type]}
      savedPath={current?.hasPhoto ? `/application/documents/${current.id}/photo` : undefined}
      busy={upload.busy}
      error={unconsented ? t('problems.consent_needed') : upload.error}
      banner={
        current?.status === 'rejected' && (
          <Banner
            tone="danger"
            icon="close-circle"
            title={t('application.notAccepted')}
            body={current.note || undefined}
          />
        )
      }
      onSave={save}
      onClose={onClose}
    >
      {expires && (
        <FormField
          control={control}
          name="expiresOn"
          label={t('application.expiry')}
          placeholder={t('application.dateFormat')}
          inputMode="decimal"
        />
      )}
      {needsConsent && (
        <ChoiceRow
          kind="checkbox"
          label={t('application.consent', { days: SCAN_KEPT_DAYS })}
          checked={consents}
          onPress={() => setConsents(!consents)}
        />
      )}
      <Footnote icon="lock-closed" text={t('application.onlyAgents')} />
    </PhotoSheet>
  );
}
