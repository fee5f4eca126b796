import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { lazyPart } from '@/component/feature';
import { useCentreCaller, useMissedCall } from './queries';

const CallerBar = lazyPart(() => import('./CallerBar'));
const MissedCalls = lazyPart(() => import('./MissedCalls'));

/** A missed call or an agent's caller pushes the screens down, so that it covers no tab, warning or button. */
export function CallBarFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const caller = useCentreCaller();
  const hasBar = Boolean(useMissedCall() ?? caller);
  return (
    <View className="flex-1" style={{ paddingTop: hasBar ? insets.top : 0 }}>
      <Suspense>{caller && <CallerBar />}</Suspense>
      <Suspense>
        <MissedCalls />
      </Suspense>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
