import { expiringDocuments, SCAN_KEPT_DAYS, type DriverDocument } from '@moto/contract/applications';
import type { DocumentType } from '@moto/contract/driving';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Button, ChoiceRow, ErrorLine, Footnote, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import type { PickedFile } from '@/services/files';
import { useApiMutation } from '@/services/queries';
import { PhotoChooser } from './PhotoChooser';
import { typedDate } from './typed';

const expiryForm = z.object({ expiresOn: typedDate.optional() });

interface Props {
  type: DocumentType;
  current: DriverDocument | undefined;
  onClose: () => void;
}

export function DocumentSheet({ type, current, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const expires = expiringDocuments.includes(type);
  const [file, setFile] = useState<PickedFile>();
  const [consents, setConsents] = useState(false);
  const { control, handleSubmit } = useSchemaForm(expiryForm, expires ? { expiresOn: '' } : {});
  const upload = useApiMutation('POST /application/documents', {
    invalidates: ['GET /application'],
    inlineError: true,
    onSuccess: onClose,
  });
  const save = handleSubmit(({ expiresOn }) =>
    upload.mutate({ query: { type, expiresOn, consent: consents ? 'true' : undefined }, file }),
  );

  return (
    <Sheet
      title={t(`application.requirement.${type}`)}
      onClose={onClose}
      footer={
        <>
          <ErrorLine error={upload.error} />
          <Button label={t('common.save')} disabled={!file} busy={upload.isPending} onPress={save} />
        </>
      }
    >
      {current?.status === 'rejected' && (
        <Banner
          tone="danger"
          icon="close-circle"
          title={t('application.notAccepted')}
          body={current.note || undefined}
        />
      )}
      <PhotoChooser
        art="id-card"
        savedPath={current?.hasPhoto ? `/application/documents/${current.id}/photo` : undefined}
        picked={file}
        onPick={setFile}
      />
      {expires && (
        <FormField
          control={control}
          name="expiresOn"
          label={t('application.expiry')}
          placeholder={t('application.dateFormat')}
          inputMode="decimal"
        />
      )}
      {type === 'criminal_record' && (
        <ChoiceRow
          kind="checkbox"
          label={t('application.consent', { days: SCAN_KEPT_DAYS })}
          checked={consents}
          onPress={() => setConsents(!consents)}
        />
      )}
      <Footnote icon="lock-closed" text={t('application.onlyAgents')} />
    </Sheet>
  );
}
