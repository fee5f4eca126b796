import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { lazyPart } from '@/component/feature';
import { useMissedCall } from './queries';

const MissedCalls = lazyPart(() => import('./MissedCalls'));

/** A missed call pushes the screens down, so that it covers no tab, warning or button. */
export function MissedCallFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const missed = useMissedCall();
  return (
    <View className="flex-1">
      <Suspense>
        <MissedCalls />
      </Suspense>
      <SafeAreaInsetsContext value={missed ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
