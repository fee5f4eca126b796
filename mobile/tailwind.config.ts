import type { Config } from 'tailwindcss';
import { colors } from './component/common/theme';

export default {
  content: ['./app/**/*.{ts,tsx}', './component/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { card: '20px', sheet: '28px' } },
  },
} satisfies Config;
