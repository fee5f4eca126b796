import { CommonActions, createNavigationContainerRef, DrawerActions, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { AppState } from 'react-native';

/** Every screen's parameters, gathered from the features in app/features.ts. */
export type AppScreens = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };
export type ScreenName = keyof AppScreens;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppScreens, Name>;

type Destination = {
  [Name in ScreenName]: undefined extends AppScreens[Name]
    ? [name: Name, params?: AppScreens[Name]]
    : [name: Name, params: AppScreens[Name]];
}[ScreenName];

export const navigationRef = createNavigationContainerRef();

function navigate(name: string, params?: object, pop = false): void {
  if (navigationRef.isReady()) navigationRef.dispatch(CommonActions.navigate(name, params, { pop }));
}

/** Opens a screen of the main stack, or of the navigator that is in front. Works outside components too. */
export function goTo(...[name, params]: Destination): void {
  navigate(name, params);
}

/** Back to the customer's Home, dropping the screens above it. */
export function goHome(tab?: 'FoodTab' | 'RideTab'): void {
  navigate('Home', tab && { screen: tab }, true);
}

/** The key of the working role's navigator, while it is mounted and in front. */
function workspaceInFront(): string | undefined {
  const front = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.state?.routes.at(-1) : undefined;
  return front?.name === 'Workspace' ? front.state?.key : undefined;
}

/** Back to the working role's navigator from anywhere, and optionally to one of its screens. */
export function goToWorkspace(...[screen, params]: Destination | []): void {
  navigate('Workspace', undefined, true);
  if (!screen) return;
  // React Navigation asks a form's discard question only in the navigator that an action is addressed to.
  const target = workspaceInFront();
  if (target) navigationRef.dispatch({ ...CommonActions.navigate(screen, params, { pop: true }), target });
  else navigate('Workspace', { screen, params, initial: false, pop: true }, true);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else goHome();
}

/** Back to the first screen of whichever navigator is in front: Home, or the role's own. */
export function goToStart(): void {
  if (navigationRef.canGoBack()) navigationRef.dispatch(StackActions.popToTop());
  else goHome();
}

export function openDrawer(): void {
  navigationRef.dispatch(DrawerActions.openDrawer());
}

/** Whether that screen is in front (for that `id`, if one is given). */
export function isShowing(name: ScreenName, id?: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === name && (!id || (route.params as { id?: string } | undefined)?.id === id);
}

/** Whether the user is looking at that screen now, so that a notice about it can stay silent. */
export function isWatching(name: ScreenName, id?: string): boolean {
  return AppState.currentState === 'active' && isShowing(name, id);
}
