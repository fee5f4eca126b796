import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { colors, ConfirmHost } from '@/component/common';
import { Toasts } from '@/component/common/Toasts';
import { store } from '@/store/store';

const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.ink,
    primaryContainer: colors.brand,
    surface: colors.white,
    surfaceVariant: colors.field,
    outline: colors.line,
    outlineVariant: colors.hairline,
    error: colors.danger,
  },
};

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}
