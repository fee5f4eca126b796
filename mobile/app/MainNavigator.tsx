import type { Role } from '@moto/contract/route';
import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Suspense, useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CallBarFrame } from '@/component/calls/CallBarFrame';
import { colors } from '@/component/common';
import { navigationRef } from '@/services/navigation';
import { useServiceName } from '@/services/service';
import { useAppSelector } from '@/store/store';
import { CustomerNavigator } from './CustomerNavigator';
import { DrawerContent } from './DrawerContent';
import { workspaces, everyonesScreens, featuresOf } from './features';
import { linkingFor } from './linking';
import { LiveUpdates } from './LiveUpdates';
import { preloadScreens } from './preload';
import { ScreenStack } from './ScreenStack';

const Drawer = createDrawerNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.ink } };

function MainStack(): ReactNode {
  const role = useAppSelector((state) => state.session.user?.role);
  const workspace = role && workspaces[role];
  return (
    <ScreenStack
      screens={{
        ...(workspace && { Workspace: { component: workspace.Navigator } }),
        Home: { component: CustomerNavigator },
        ...everyonesScreens,
      }}
    />
  );
}

/** One drawer, for every role, around one stack. */
export function MainNavigator({ token, role }: { token: string; role: Role }): ReactNode {
  useEffect(() => void preloadScreens(role), [role]);
  const linking = useMemo(() => linkingFor(role), [role]);
  const options: DrawerNavigationOptions = {
    headerShown: false,
    drawerType: 'front',
    // The edge belongs to the back gesture.
    swipeEdgeWidth: 0,
    drawerStyle: {
      width: Math.min(useWindowDimensions().width * 0.8, 340),
      overflow: 'hidden',
      borderTopRightRadius: 28,
      borderBottomRightRadius: 28,
    },
  };
  const serviceName = useServiceName();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => serviceName }}
    >
      <CallBarFrame>
        <Drawer.Navigator
          screenOptions={options}
          drawerContent={({ navigation }) => <DrawerContent close={() => navigation.closeDrawer()} />}
        >
          <Drawer.Screen name="Main" component={MainStack} />
        </Drawer.Navigator>
      </CallBarFrame>
      <LiveUpdates token={token} role={role} />
      {featuresOf(role).map(
        ({ AlwaysMounted }, index) =>
          AlwaysMounted && (
            <Suspense key={index}>
              <AlwaysMounted />
            </Suspense>
          ),
      )}
    </NavigationContainer>
  );
}
