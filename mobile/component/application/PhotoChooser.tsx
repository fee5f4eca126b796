import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Art, Button, ServerImage, type ArtName } from '@/component/common';
import type { PickedFile } from '@/services/files';
import { pickPhoto } from '@/services/photos';

interface Props {
  art: ArtName;
  /** The photo on our server, shown until another is picked. */
  savedPath: string | undefined;
  picked: PickedFile | undefined;
  onPick: (photo: PickedFile) => void;
}

export function PhotoChooser({ art, savedPath, picked, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const source = (from: 'camera' | 'library', icon: 'camera' | 'images'): ReactNode => (
    <Button
      small
      variant="secondary"
      icon={icon}
      label={t(`application.${from}`)}
      onPress={() => pickPhoto(from).then((photo) => photo && onPick(photo))}
      className="flex-1"
    />
  );
  return (
    <>
      <View className="h-48 items-center justify-center overflow-hidden rounded-card bg-field">
        {picked ? (
          <Image
            source={picked.uri}
            accessibilityLabel={t('application.newPhoto')}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : savedPath ? (
          <ServerImage path={savedPath} label={t('application.savedPhoto')} contentFit="contain" />
        ) : (
          <Art name={art} size={88} />
        )}
      </View>
      <View className="flex-row gap-3">
        {source('camera', 'camera')}
        {source('library', 'images')}
      </View>
    </>
  );
}
