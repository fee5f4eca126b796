import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, openDrawer } from '@/services/navigation';
import { IconButton } from './RoundButtons';
import { Text } from './Text';
import { floating, PINNED_TEXT_SCALE } from './theme';

export interface HeaderProps {
  title?: string;
  /** The round button at the start. */
  left?: 'back' | 'close' | 'menu' | 'none';
  /** In place of going back. */
  onBack?: () => void;
  /** One action: an `IconButton` (`tone="white"` over a map) or a `LinkButton`. */
  right?: ReactNode;
}

const leftIcons = { back: 'chevron-back', close: 'close', menu: 'menu' } as const;

/** `over` floats it on a map or a picture, with the title in a white pill. */
export function Header({
  title,
  left = 'back',
  onBack = goBack,
  right,
  over,
}: HeaderProps & { over?: boolean }): ReactNode {
  const { t } = useTranslation();
  const heading = title && (
    <Text
      role="heading"
      variant={over ? 'strong' : 'heading'}
      numberOfLines={over ? 1 : 2}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      className="text-center"
    >
      {title}
    </Text>
  );
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4 py-2">
      <View className="min-h-11 min-w-11">
        {left !== 'none' && (
          <IconButton
            icon={leftIcons[left]}
            label={t(`common.${left}`)}
            tone={over ? 'white' : 'mist'}
            repeatable={left === 'back'}
            onPress={left === 'menu' ? openDrawer : onBack}
          />
        )}
      </View>
      <View pointerEvents="none" className="flex-1 items-center">
        {over && heading ? (
          <View className="min-h-11 max-w-full justify-center rounded-full bg-white px-5" style={floating}>
            {heading}
          </View>
        ) : (
          heading
        )}
      </View>
      <View pointerEvents="box-none" className="min-w-11 flex-row justify-end gap-2">
        {right}
      </View>
    </View>
  );
}
