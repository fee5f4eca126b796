import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DishPicture, LinkButton, Sheet } from '@/component/common';
import { DrawingPicker } from '@/component/restaurants/DrawingPicker';
import { pickPhoto } from '@/services/photos';
import type { DishForm } from './dishForm';
import type { PhotoChoice } from './useDishEditor';

const SIZE = 104;

interface Props extends Pick<DishForm, 'control'> {
  savedUrl: string | null | undefined;
  photo: PhotoChoice;
  onChange: (photo: PhotoChoice) => void;
}

/** A photo, or else one of the app's drawings. */
export function DishPhoto({ control, savedUrl, photo, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { value: art = 'fork-and-knife-with-plate', onChange: setArt } = useController({ control, name: 'art' }).field;
  const photoUrl = photo === undefined ? savedUrl : null;
  const hasPhoto = Boolean(photo ?? photoUrl);
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      {photo ? (
        <Image source={photo.uri} accessibilityLabel="" style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 4 }} />
      ) : (
        <DishPicture picture={{ art, photoUrl }} size={SIZE} />
      )}
      <View className="shrink items-start">
        <Button
          small
          variant="outline"
          icon="camera-outline"
          label={t(hasPhoto ? 'partner.photo.change' : 'partner.photo.add')}
          onPress={async () => onChange((await pickPhoto('library')) ?? photo)}
        />
        <LinkButton
          label={t(hasPhoto ? 'partner.photo.remove' : 'partner.photo.drawing')}
          onPress={() => (hasPhoto ? onChange(null) : setChoosing(true))}
          className="px-2"
        />
      </View>
      {choosing && (
        <Sheet title={t('partner.photo.drawing')} onClose={() => setChoosing(false)}>
          <DrawingPicker
            value={art}
            onChange={(chosen) => {
              setArt(chosen);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
