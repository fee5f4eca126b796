import type { JSXElementConstructor, ReactNode } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { ActivityIndicator as PaperActivityIndicator } from 'react-native-paper';
import { colors } from './theme';

export const ActivityIndicator: JSXElementConstructor<{ color: string; size?: number }> = PaperActivityIndicator;

export interface ShimmerProps {
  rows: number;
  height: number;
}

export function Shimmer({ rows, height }: ShimmerProps): ReactNode {
  const pitch = height + 12;
  return (
    <ContentLoader width="100%" height={rows * pitch} backgroundColor={colors.field} foregroundColor={colors.hairline}>
      {Array.from({ length: rows }, (_, row) => (
        <Rect key={row} transform={`translate(0 ${row * pitch})`} width="100%" height={height} rx={20} />
      ))}
    </ContentLoader>
  );
}
