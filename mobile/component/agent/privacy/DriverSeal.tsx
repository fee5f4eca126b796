import { sealRequest } from '@moto/contract/privacy';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorLine, Footnote, ListRow, Sheet } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { formatDate } from '@/utils/format';
import { Fact } from '../Fact';
import { useHasSeal, useOpenSeal } from './queries';

function SealSheet({ jobId, onClose }: { jobId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(sealRequest, { reason: '' });
  const opening = useOpenSeal({ inlineError: true });
  const open = handleSubmit((body) => opening.mutate({ params: { id: jobId }, body }));
  return (
    <Sheet
      title={t('account.seal.title')}
      onClose={onClose}
      footer={!opening.data && <Button label={t('account.seal.confirm')} busy={opening.isPending} onPress={open} />}
    >
      {!opening.data && <FormField multiline control={control} name="reason" label={t('account.seal.reason')} />}
      <ErrorLine error={opening.error} />
      {opening.data?.items.map(({ firstName, plate, identityDocumentUrl, keptUntil }, index) => (
        <Card key={index} className="gap-1.5">
          <Fact label={t('auth.firstName')} value={firstName} />
          <Fact label={t('account.seal.plate')} value={plate} />
          <Fact label={t('account.seal.keptUntil')} value={formatDate(keptUntil)} />
          {identityDocumentUrl ? (
            <Image
              source={{ uri: identityDocumentUrl }}
              accessibilityLabel={t('account.seal.document')}
              cachePolicy="none"
              contentFit="contain"
              style={{ height: 280 }}
            />
          ) : null}
        </Card>
      ))}
      <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />
    </Sheet>
  );
}

export function DriverSeal({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!useHasSeal(jobId)) return null;
  return (
    <Card className="gap-2.5">
      <ListRow icon="lock-closed" title={t('account.seal.left')} subtitle={t('account.seal.leftBody')} />
      <Button small variant="outline" label={t('account.seal.open')} onPress={() => setOpen(true)} />
      {open && <SealSheet jobId={jobId} onClose={() => setOpen(false)} />}
    </Card>
  );
}
