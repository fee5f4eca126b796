import { policy } from '@moto/contract/policy';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Art, Button, Footnote, LinkButton, Sheet, Text } from '@/component/common';
import { deleteFile, type PickedFile } from '@/services/files';
import { pickPhoto } from '@/services/photos';

interface Props {
  code: string;
  /** The photo is the caller's from then on. */
  onFinish: (photo?: PickedFile) => Promise<void>;
  onClose: () => void;
}

export function DoorPhotoSheet({ code, onFinish, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<PickedFile>();
  const handedOver = useRef(false);
  // One that is retaken or abandoned does not stay on the phone either.
  useEffect(
    () => () => {
      if (photo && !handedOver.current) deleteFile(photo.uri);
    },
    [photo],
  );
  const take = async (): Promise<void> => setPhoto((await pickPhoto('camera', policy.doorPhotos.longestSide)) ?? photo);
  const finish = (): Promise<void> => {
    handedOver.current = true;
    return onFinish(photo);
  };
  const footer = photo ? (
    <>
      <LinkButton icon="camera-outline" label={t('driver.photo.retake')} onPress={take} />
      <Button label={t('driver.photo.send')} iconAfter="arrow-forward" onPress={finish} />
    </>
  ) : (
    <>
      <LinkButton label={t('driver.photo.skip')} onPress={finish} />
      <Button icon="camera" label={t('driver.photo.take')} onPress={take} />
    </>
  );
  return (
    <Sheet title={t('driver.photo.title', { code })} onClose={onClose} footer={footer}>
      <View className="h-56 items-center justify-center overflow-hidden rounded-card bg-brand-wash">
        {photo ? (
          <Image
            source={photo.uri}
            accessibilityLabel={t('driver.photo.name')}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Art name="house" size={128} />
        )}
      </View>
      <Text color="body">{t('driver.photo.hint')}</Text>
      <Footnote icon="lock-closed" text={t('driver.photo.notKept')} />
    </Sheet>
  );
}
