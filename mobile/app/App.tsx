import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { startTexts } from '@/i18n/start';
import { watchForNewBuild } from '@/services/build';
import { restorePositionByHand } from '@/services/location';
import { watchNetwork } from '@/services/network';
import { queryClient } from '@/services/queryClient';
import { restoreSession } from '@/services/session';
import { Providers } from './Providers';
import { Root } from './Root';

void SplashScreen.preventAutoHideAsync();
// It sends a request, and one made while the script still loads has Chromium parse the whole script again.
queueMicrotask(watchNetwork);
watchForNewBuild();

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([startTexts(), restoreSession(), restorePositionByHand()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);
  return (
    <QueryClientProvider client={queryClient}>
      {ready && (
        <Providers>
          <Root />
        </Providers>
      )}
    </QueryClientProvider>
  );
}
