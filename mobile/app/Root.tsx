import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { lazyPart } from '@/component/feature';
import { startCrashReports } from '@/services/crashReports';
import { queryClient } from '@/services/queryClient';
import { savedQueriesOf } from '@/services/savedQueries';
import { useService } from '@/services/service';
import { useAppSelector } from '@/store/store';
import { Boundary } from './Boundary';
import { HeadStart } from './HeadStart';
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

/** Sign-in stands outside the navigators, so that a pasted link is still there when they start. */
export function Root(): ReactNode {
  const { token, user } = useAppSelector((state) => state.session);

  return (
    <OfflineBanner>
      <CrashReports />
      <Boundary>
        {token && user?.firstName ? (
          <PersistQueryClientProvider key={user.id} client={queryClient} persistOptions={savedQueriesOf(user.id)}>
            <HeadStart ordering={user.role === 'customer'}>
              <MainNavigator token={token} role={user.role} />
            </HeadStart>
          </PersistQueryClientProvider>
        ) : (
          <SignInScreen />
        )}
      </Boundary>
    </OfflineBanner>
  );
}
