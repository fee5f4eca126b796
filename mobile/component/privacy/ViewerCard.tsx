import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Card, colors, Icon, Text, type ArtName, type Color } from '@/component/common';

const pictures = {
  driver: ['scooter-yellow', 'brand-soft'],
  restaurant: ['cook', 'peach'],
  callCentre: ['headphones', 'sky'],
  customer: ['house', 'mint'],
} satisfies Record<string, [ArtName, Color]>;

export function Sight({ seen, what }: { seen: boolean; what: string }): ReactNode {
  const { t } = useTranslation();
  const color = seen ? 'ink' : 'body';
  return (
    <View className="flex-row gap-2.5">
      <Icon name={seen ? 'eye-outline' : 'eye-off-outline'} size={19} color={color} />
      <Text variant="small" color={color} className="flex-1">
        <Text variant="smallStrong" color={color}>
          {t(seen ? 'privacy.sees' : 'privacy.never')}
        </Text>{' '}
        {what}
      </Text>
    </View>
  );
}

/** What one kind of person sees of the user, and until when. */
export function ViewerCard({ viewer }: { viewer: keyof typeof pictures }): ReactNode {
  const { t } = useTranslation();
  const [art, ground] = pictures[viewer];
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-xl" style={{ backgroundColor: colors[ground] }}>
          <Art name={art} size={36} />
        </View>
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`privacy.viewers.${viewer}.name`)}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={14} color="label" />
            <Text variant="label" className="shrink">
              {t(`privacy.viewers.${viewer}.when`)}
            </Text>
          </View>
        </View>
      </View>
      <Sight seen what={t(`privacy.viewers.${viewer}.sees`)} />
      <Sight seen={false} what={t(`privacy.viewers.${viewer}.never`)} />
    </Card>
  );
}
