import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, type ArtName } from './Art';
import { ServerImage } from './Pictures';
import { Text } from './Text';
import { PINNED_TEXT_SCALE } from './theme';

interface AvatarProps {
  /** Its first letter shows where there is no picture. */
  name?: string | null;
  photoUrl?: string | null;
  art?: ArtName;
  size?: number;
}

export function Avatar({ name, photoUrl, art, size = 52 }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      className="rounded-full border-2 border-brand bg-white p-0.5"
      style={{ width: size, height: size }}
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-brand-soft">
        {art ? (
          <Art name={art} size={size * 0.62} />
        ) : (
          <Text variant={size >= 90 ? 'display' : size >= 60 ? 'title' : 'heading'} maxFontSizeMultiplier={1}>
            {Array.from(name ?? '')[0]?.toLocaleUpperCase('tr')}
          </Text>
        )}
        {photoUrl && <ServerImage path={photoUrl} />}
      </View>
    </View>
  );
}

export function NumberPlate({ plate }: { plate: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.plate', { plate })}
      className="flex-row overflow-hidden rounded-md border-[1.5px] border-ink bg-white"
    >
      <View className="justify-end bg-plate px-0.5">
        <Text variant="tiny" color="white" maxFontSizeMultiplier={1} style={{ fontSize: 8 }}>
          TR
        </Text>
      </View>
      <Text variant="smallStrong" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="px-1.5 py-px">
        {plate}
      </Text>
    </View>
  );
}
