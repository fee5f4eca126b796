import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { useCramped } from '@/utils/useCramped';
import { Art, type ArtName } from './Art';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

const tones = {
  quiet: 'border-hairline bg-white',
  live: 'border-brand bg-brand-wash',
  trouble: 'border-danger bg-white',
  grey: 'border-field bg-field',
  wash: 'border-brand-wash bg-brand-wash',
  night: 'border-night-deep bg-night-deep',
};

interface CardProps {
  tone?: keyof typeof tones;
  /** No padding, for a picture that reaches the edges. */
  bare?: boolean;
  onPress?: () => void;
  name?: string;
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({ tone = 'quiet', bare, onPress, name, className = '', testID, children }: CardProps): ReactNode {
  const box = `overflow-hidden rounded-card border ${tones[tone]} ${bare ? '' : 'p-3.5'} ${className}`;
  const content = (
    <>
      {tone === 'night' && <NightGradient />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable role="button" aria-label={name} testID={testID} onPress={onPress} className={`${box} active:opacity-70`}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} className={box}>
      {content}
    </View>
  );
}

/** Fills its parent with the dark gradient. Put it first. */
export function NightGradient(): ReactNode {
  return <LinearGradient colors={[colors.night, colors['night-deep']]} style={StyleSheet.absoluteFill} />;
}

/** The yellow banner with a picture: earnings, "Need a hand?", "Drive with us". */
export function BrandCard({ art, children }: { art: ArtName; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 overflow-hidden rounded-card bg-brand p-4">
      <View className="absolute -right-12 h-44 w-44 rounded-full bg-white/25" />
      <View className="flex-1 items-start gap-0.5">{children}</View>
      <Art name={art} size={useCramped() ? 48 : 88} />
    </View>
  );
}

interface StatProps {
  value: string;
  label: string;
  art?: ArtName;
  className?: string;
}

/** Set two in a `flex-row gap-3`, each with `flex-1`. */
export function StatTile({ value, label, art, className = '' }: StatProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 rounded-2xl bg-field px-3.5 py-3 ${className}`}>
      {art && <Art name={art} size={32} />}
      <View className="shrink">
        <Text variant="heading">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </View>
  );
}

export function Divider({ className = '' }: { className?: string }): ReactNode {
  return (
    <View className={className}>
      <PaperDivider bold />
    </View>
  );
}
