import { legalKind, newLegalText, type LegalKind, type LegalText } from '@moto/contract/legal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorLine, ListRow, QueryView, Sheet } from '@/component/common';
import { confirmDiscard, FormField, useSchemaForm } from '@/component/common/forms';
import { useLegalText, usePublishLegalText } from '@/component/privacy/queries';
import { versionLine } from '@/component/privacy/wording';
import { languageNames } from '@/i18n/language';
import { showToast } from '@/services/toast';
import { ToolScreen } from '../accounts/ToolScreen';

function EditSheet({ text, onClose }: { text: LegalText; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { kind, en, tr, version } = text;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useSchemaForm(newLegalText, { en, tr, replaces: version });
  const publishing = usePublishLegalText({
    inlineError: true,
    onSuccess: () => {
      onClose();
      showToast({ title: t('legal.published'), tone: 'success' });
    },
  });
  // Once told that someone else has published, the manager may go ahead without losing what they typed.
  const warned = publishing.error?.code === 'legal_text_changed';
  const publish = handleSubmit((body) =>
    publishing.mutate({ params: { kind }, body: warned ? { ...body, replaces: version } : body }),
  );
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      tall
      title={t(`legal.kinds.${kind}`)}
      onClose={() => void close()}
      footer={
        <>
          <ErrorLine error={publishing.error} />
          <Button
            label={t('legal.publish', { version: version + 1 })}
            disabled={!isDirty}
            busy={publishing.isPending}
            onPress={publish}
          />
        </>
      }
    >
      {(['tr', 'en'] as const).map((language) => (
        <FormField
          key={language}
          multiline
          numberOfLines={10}
          control={control}
          name={language}
          label={languageNames[language]}
        />
      ))}
    </Sheet>
  );
}

function TextCard({ kind }: { kind: LegalKind }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <QueryView query={useLegalText(kind)}>
      {(text) => (
        <>
          <Card tone={text.publishedAt ? 'quiet' : 'live'} onPress={() => setEditing(true)}>
            <ListRow
              icon={text.publishedAt ? 'document-text-outline' : 'alert-circle-outline'}
              title={t(`legal.kinds.${kind}`)}
              subtitle={versionLine(text)}
            />
          </Card>
          {editing && <EditSheet text={text} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryView>
  );
}

export default function LegalTextsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ToolScreen title={t('agent.section.LegalTexts')} art="clipboard" intro={t('legal.intro')}>
      {legalKind.options.map((kind) => (
        <TextCard key={kind} kind={kind} />
      ))}
    </ToolScreen>
  );
}
