import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmHost, DoubleTapShield } from '@/component/common';
import { paperTheme } from '@/component/common/paperTheme';
import { Toasts } from '@/component/common/Toasts';
import { store } from '@/store/store';
import { Host } from './host';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  // Paper's default with our colours. Importing the default by name would bundle all of Paper.
  const theme = useTheme(paperTheme);
  return (
    <Host>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <ThemeProvider theme={theme}>
            <StatusBar style="dark" />
            {children}
            <ConfirmHost />
            <Toasts />
            <DoubleTapShield />
          </ThemeProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </Host>
  );
}
