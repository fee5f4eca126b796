import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, HEADER_HEIGHT, Skeleton } from '@/component/common';
import { useCoverHeight } from './useMenuScroll';

/** The page's own shape, so that nothing jumps when the menu comes. */
export function MenuSkeleton(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden">
      <View className="bg-brand-wash" style={{ paddingTop: top, height: top + HEADER_HEIGHT + useCoverHeight() }}>
        <Header over />
      </View>
      <View className="-mt-3 gap-3 rounded-t-card bg-white px-5 pt-5">
        <View className="h-6 w-3/5 rounded-full bg-field" />
        <View className="mb-2 h-4 w-4/5 rounded-full bg-field" />
        <Skeleton rows={5} />
      </View>
    </View>
  );
}
