import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Art, type ArtName } from './Art';
import { Text } from './Text';
import { colors, PINNED_TEXT_SCALE, type Color } from './theme';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  chip: { borderRadius: 999 },
  label: {
    flexShrink: 1,
    flexGrow: 1,
    marginVertical: 9.5,
    textAlign: 'center',
    lineHeight: 19,
    fontWeight: '600',
    letterSpacing: 0,
  },
});

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
  art?: ArtName;
  /** White with a border, in place of grey. */
  outlined?: boolean;
  name?: string;
  className?: string;
}

/** A choice that can be tapped. Black when selected. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  iconAfter,
  art,
  outlined,
  name,
  className = '',
}: ChipProps): ReactNode {
  const color = selected ? 'white' : 'ink';
  const ground = selected ? 'ink' : outlined ? 'white' : 'field';
  const leading = art ? <Art name={art} size={24} /> : icon && <Icon name={icon} size={16} color={color} />;
  return (
    // Paper's chip cannot tell a browser that it is checked, so the target around it has the role and takes the press.
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={name ?? label}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full justify-center py-0.5 active:opacity-60 ${className}`}
    >
      <View aria-hidden pointerEvents="none" className="justify-center">
        <PaperChip
          accessibilityRole="none"
          icon={leading && (() => <View className="pl-1.5">{leading}</View>)}
          maxFontSizeMultiplier={2}
          style={[
            styles.chip,
            { backgroundColor: colors[ground], borderColor: colors[ground === 'white' ? 'line' : ground] },
          ]}
          textStyle={[
            styles.label,
            { color: colors[color], marginLeft: leading ? 6 : 14, marginRight: iconAfter ? 34 : 14 },
          ]}
        >
          {label}
        </PaperChip>
        {iconAfter && (
          <View className="absolute right-[15px]">
            <Icon name={iconAfter} size={14} color={color} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, out to the edges of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

const tones = {
  brand: ['brand-soft', 'ink'],
  success: ['success-soft', 'success'],
  danger: ['danger-soft', 'danger-deep'],
  neutral: ['field', 'ink'],
  info: ['secondary', 'ink'],
  dark: ['ink', 'white'],
  white: ['white', 'ink'],
} satisfies Record<string, [ground: Color, text: Color]>;

export type StatusTone = keyof typeof tones;

interface StatusProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  className?: string;
}

/** A word that only informs. In a column, add `self-start`. */
export function StatusChip({ label, tone = 'brand', icon, className = '' }: StatusProps): ReactNode {
  const [ground, color] = tones[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-[5px] ${className}`}
      style={{ backgroundColor: colors[ground] }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, size = 22 }: { count: number | string; size?: number }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-ink px-1.5"
      style={{ minWidth: size, minHeight: size }}
    >
      <Text
        variant={size > 24 ? 'smallStrong' : 'captionStrong'}
        color="white"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >
        {count}
      </Text>
    </View>
  );
}
