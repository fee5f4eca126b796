import { limits } from '@moto/contract/limits';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Banner, Button, Field, Text } from '@/component/common';
import { errorMessage } from '@/services/errors';
import type { PickedFile } from '@/services/files';
import { showToast } from '@/services/toast';
import { useCramped } from '@/utils/useCramped';
import { ImportPreview, type ImportTarget } from './ImportPreview';
import { textFile } from './textFile';

/** Takes a file or pasted cells, and shows what they would change before anything is saved. */
export function MenuImport({ template, ...target }: ImportTarget & { template?: ReactNode }): ReactNode {
  const { Frame, title, send } = target;
  const { t } = useTranslation();
  const cramped = useCramped();
  const [pasted, setPasted] = useState('');
  const preview = useMutation({ mutationFn: (file: PickedFile) => send(file, { preview: 'true' }) });
  const look = preview.mutate;
  const pastedName = t('partner.importing.pasted');
  const reading = preview.isPending && (preview.variables.name === pastedName ? 'cells' : 'file');

  async function chooseFile(): Promise<void> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > limits.menuFileBytes) showToast({ title: t('problems.menu_file_too_large'), tone: 'error' });
    else look({ uri: file.uri, name: file.name, mimeType: file.mimeType });
  }

  if (preview.data)
    return <ImportPreview {...target} file={preview.variables} report={preview.data} onChangeFile={preview.reset} />;
  return (
    <Frame title={title}>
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
      {template}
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
    </Frame>
  );
}
