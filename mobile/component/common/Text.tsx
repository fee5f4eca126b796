import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { colors, type Color } from './theme';

const variants = {
  display: 'text-[32px] leading-[38px] font-extrabold tracking-[-0.8px]',
  title: 'text-[24px] leading-[30px] font-bold tracking-[-0.5px]',
  heading: 'text-[18px] leading-[24px] font-bold tracking-[-0.2px]',
  strong: 'text-[16px] leading-[22px] font-semibold tracking-[-0.1px]',
  text: 'text-[16px] leading-[22px]',
  smallStrong: 'text-[14px] leading-[19px] font-semibold',
  small: 'text-[14px] leading-[19px]',
  label: 'text-[13px] leading-[18px] font-medium',
  captionStrong: 'text-[12px] leading-[16px] font-semibold',
  caption: 'text-[12px] leading-[16px]',
  tiny: 'text-[11px] leading-[14px] tracking-[-0.2px]',
};

export type TextVariant = keyof typeof variants;

const usualColors: Partial<Record<TextVariant, Color>> = { small: 'body', caption: 'body', label: 'label' };

/** As in the systems' own apps, what is large already grows less, so that a long word still fits its line. */
const largestScales: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 1.75 };

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
}

/** Size and colour come from `variant` and `color`. Keep `className` for layout: two classes for one thing clash. */
export function Text({ variant = 'text', color, className = '', style, ...rest }: Props): ReactNode {
  return (
    <PlainText
      maxFontSizeMultiplier={largestScales[variant] ?? 2}
      // Without `min-w-0`, a browser lets a long word push its text out of a row.
      className={`min-w-0 ${variants[variant]} ${className}`}
      style={[{ color: colors[color ?? usualColors[variant] ?? 'ink'] }, style]}
      {...rest}
    />
  );
}
