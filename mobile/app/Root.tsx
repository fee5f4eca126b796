import type { Role } from '@moto/contract/route';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { lazyPart } from '@/component/feature';
import { PrefetchRestaurants } from '@/component/food/list/PrefetchRestaurants';
import { setServiceNameInTexts } from '@/i18n/start';
import { startCrashReports } from '@/services/crashReports';
import { queryClient } from '@/services/queryClient';
import { savedQueriesOf } from '@/services/savedQueries';
import { useService, useServiceName } from '@/services/service';
import { keepSendingSignOuts } from '@/services/signOut';
import { useAppSelector } from '@/store/store';
import { Boundary } from './Boundary';
import { MainNavigator } from './MainNavigator';
import { OfflineBanner } from './OfflineBanner';

const SignInScreen = lazyPart(() => import('@/component/auth/SignInScreen'));

/** A part of its own, so that the server's answer does not redraw the whole app. */
function CrashReports(): ReactNode {
  const dsn = useService()?.sentryDsn;
  useEffect(() => {
    if (dsn) void startCrashReports(dsn);
  }, [dsn]);
  return null;
}

/** The screens wait until the answers saved on the device are read, and a customer's first request has left. */
function SignedIn({ token, role }: { token: string; role: Role }): ReactNode {
  const restoring = useIsRestoring();
  const [prefetching, setPrefetching] = useState(role === 'customer');
  const finishPrefetch = useCallback(() => setPrefetching(false), []);
  if (prefetching) return <PrefetchRestaurants onDone={finishPrefetch} />;
  return restoring ? null : <MainNavigator token={token} role={role} />;
}

function ServiceName(): ReactNode {
  const name = useServiceName();
  useEffect(() => setServiceNameInTexts(name), [name]);
  return null;
}

/** Sign-in stands outside the navigators, so that a pasted link is still there when they start. */
export function Root(): ReactNode {
  const { token, user } = useAppSelector((state) => state.session);
  useEffect(() => keepSendingSignOuts(), []);

  return (
    <OfflineBanner>
      <CrashReports />
      <ServiceName />
      <Boundary>
        {token && user?.firstName ? (
          <PersistQueryClientProvider key={user.id} client={queryClient} persistOptions={savedQueriesOf(user.id)}>
            <SignedIn token={token} role={user.role} />
          </PersistQueryClientProvider>
        ) : (
          <SignInScreen />
        )}
      </Boundary>
    </OfflineBanner>
  );
}
