import { limits } from '@moto/contract/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Banner, Button, Field, LinkButton, Text } from '@/component/common';
import { errorMessage } from '@/services/errors';
import type { PickedFile } from '@/services/files';
import { showError, showToast } from '@/services/toast';
import { useCramped } from '@/utils/useCramped';
import { EditorScreen } from '../EditorScreen';
import { downloadMenu, usePreviewImport } from '../queries';
import { ImportPreview } from './ImportPreview';
import { textFile } from './textFile';

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const [pasted, setPasted] = useState('');
  const preview = usePreviewImport({ inlineError: true });
  const look = (file: PickedFile): void => preview.mutate({ query: { preview: 'true' }, file });
  const pastedName = t('partner.importing.pasted');
  const reading = preview.isPending && (preview.variables.file?.name === pastedName ? 'cells' : 'file');

  async function chooseFile(): Promise<void> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > limits.menuFileBytes) showToast({ title: t('problems.menu_file_too_large'), tone: 'error' });
    else look({ uri: file.uri, name: file.name, mimeType: file.mimeType });
  }

  if (preview.data && preview.variables.file)
    return <ImportPreview file={preview.variables.file} report={preview.data} onChangeFile={preview.reset} />;
  return (
    <EditorScreen title={t('partner.importing.title')}>
      <View className="items-center gap-2 py-3">
        {!cramped && <Art name="clipboard" size={80} />}
        <Text color="body" className="text-center">
          {t('partner.importing.intro')}
        </Text>
      </View>
      <Button
        icon="document-text-outline"
        label={t('partner.importing.choose')}
        busy={reading === 'file'}
        onPress={chooseFile}
      />
      <LinkButton label={t('partner.importing.template')} onPress={() => downloadMenu('xlsx').catch(showError)} />
      {preview.error && <Banner tone="danger" icon="alert-circle" title={errorMessage(preview.error)} />}
      <Field
        multiline
        label={t('partner.importing.paste')}
        hint={t('partner.importing.pasteHint')}
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
        style={{ height: 160 }}
      />
      <Button
        variant="secondary"
        label={t('partner.importing.preview')}
        disabled={!pasted.trim()}
        busy={reading === 'cells'}
        onPress={() => look(textFile(pastedName, pasted))}
      />
    </EditorScreen>
  );
}
