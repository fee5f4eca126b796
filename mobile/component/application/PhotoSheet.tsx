import type { DocumentType } from '@moto/contract/driving';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, confirm, ErrorLine, IconDisc, ServerImage, Sheet, Text, type IconName } from '@/component/common';
import type { PickedFile } from '@/services/files';
import { pickPhoto } from '@/services/photos';
import { useCramped } from '@/utils/useCramped';

interface Props {
  of: DocumentType | 'portrait';
  icon: IconName;
  /** The photo on our server, shown until another is picked. */
  savedPath: string | undefined;
  busy: boolean;
  error: string | null;
  /** Above the photo. */
  banner?: ReactNode;
  onSave: (file: PickedFile) => unknown;
  onClose: () => void;
  children: ReactNode;
}

const sourceIcons = { camera: 'camera', library: 'images' } as const;

/** Takes or chooses one photo, shows it, and asks before an unsaved one is lost. */
export function PhotoSheet({ of, icon, savedPath, busy, error, banner, onSave, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile>();
  const cramped = useCramped();
  const close = async (): Promise<void> => {
    const question = {
      title: t('application.discardPhoto'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (!file || (await confirm({ ...question, danger: true }))) onClose();
  };
  return (
    <Sheet
      title={t(`application.requirement.${of}`)}
      onClose={() => void close()}
      footer={
        <>
          {error ? <ErrorLine message={error} /> : null}
          <Button label={t('common.save')} disabled={!file} busy={busy} onPress={() => file && onSave(file)} />
        </>
      }
    >
      {banner}
      <View
        className={`items-center justify-center overflow-hidden rounded-card bg-field ${cramped ? 'min-h-28' : 'min-h-44'}`}
      >
        {file ? (
          <Image
            source={file.uri}
            accessibilityLabel={t('application.newPhoto')}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : savedPath ? (
          <ServerImage path={savedPath} label={t('application.savedPhoto')} contentFit="contain" />
        ) : (
          <View className="items-center gap-2 p-4">
            {!cramped && <IconDisc icon={icon} tone="brand" size={56} />}
            <Text variant="small" className="text-center">
              {t(`application.howTo.${of}`)}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {(['camera', 'library'] as const).map((source) => (
          <Button
            key={source}
            small
            variant="secondary"
            icon={cramped ? undefined : sourceIcons[source]}
            label={t(`application.${source}`)}
            onPress={() => pickPhoto(source).then((photo) => photo && setFile(photo))}
            className="shrink grow"
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
