import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Boundary } from './Boundary';

const Stack = createNativeStackNavigator();

export function inBoundary({ children }: { children: ReactElement }): ReactElement {
  return <Boundary>{children}</Boundary>;
}

/** A stack of lazy screens that draw their own headers. It starts on the first. */
export function ScreenStack({ screens }: { screens: Record<string, { component: ComponentType }> }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={inBoundary}>
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
