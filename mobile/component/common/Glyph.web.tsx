import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import type { GlyphProps } from './Glyph';

/** One element in place of the library's four components. app/page.css has the font. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
