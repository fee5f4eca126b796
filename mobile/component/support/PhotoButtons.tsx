import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/component/common';
import type { PickedFile } from '@/services/files';
import { pickPhoto } from '@/services/photos';

const icons = { camera: 'camera-outline', library: 'image-outline' } as const;

export function PhotoButtons({ onPick, busy }: { onPick: (photo: PickedFile) => void; busy?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['camera', 'library'] as const).map((source) => (
        <Button
          key={source}
          small
          variant="outline"
          icon={icons[source]}
          label={t(`refunds.photoFrom.${source}`)}
          busy={busy}
          onPress={() => pickPhoto(source).then((photo) => photo && onPick(photo))}
          className="grow"
        />
      ))}
    </View>
  );
}
