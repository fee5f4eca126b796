import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { colors, ConfirmHost } from '@/component/common';
import { Toasts } from '@/component/common/Toasts';
import { store } from '@/store/store';
import { Host } from './host';

const paperColors = {
  colors: {
    primary: colors.ink,
    primaryContainer: colors.brand,
    outlineVariant: colors.hairline,
    error: colors.danger,
  },
};

export function Providers({ children }: { children: ReactNode }): ReactNode {
  // Paper's default with our colours. Importing the default by name would bundle all of Paper.
  const paperTheme = useTheme(paperColors);
  return (
    <Host>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="dark" />
            {children}
            <ConfirmHost />
            <Toasts />
          </ThemeProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </Host>
  );
}
