import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphProps } from './Glyph';
import { Circle, Path, Svg } from './Svg';
import { colors, type Color } from './theme';

/** Any Ionicons name, or our own `scooter`. */
export type IconName = GlyphProps['name'] | 'scooter';

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

export function Icon({ name, size = 20, color = 'ink' }: Props): ReactNode {
  const paint = colors[color];
  if (name !== 'scooter') return <Glyph name={name} size={size} color={paint} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={paint} strokeWidth={2}>
        <Path d="M3 5h5.5v4H3z M2 15a4 4 0 0 1 4-4h5v4z" fill={paint} strokeWidth={1} strokeLinejoin="round" />
        <Path d="M14 5h3l1.5 6-4.5 4.5H9" strokeLinecap="round" strokeLinejoin="round" />
        <Circle cx={6} cy={17} r={2.5} />
        <Circle cx={19} cy={17} r={2.5} />
      </Svg>
    </View>
  );
}

const discs = {
  mist: ['mist', 'ink'],
  white: ['white', 'ink'],
  soft: ['brand-soft', 'ink'],
  brand: ['brand', 'ink'],
  dark: ['ink', 'white'],
  danger: ['danger-soft', 'danger'],
  success: ['success-soft', 'success'],
} satisfies Record<string, [ground: Color, icon: Color]>;

export type DiscTone = keyof typeof discs;

export function IconDisc({
  icon,
  tone = 'mist',
  size = 40,
}: {
  icon: IconName;
  tone?: DiscTone;
  size?: number;
}): ReactNode {
  const [ground, color] = discs[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[ground] }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}
