import type { Role } from '@moto/contract/route';
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ScreenEntry } from '@/component/feature';
import { webBase } from '@/environment/settings';
import { workspaces, everyonesScreens } from './features';

function pathsOf(screens: Record<string, ScreenEntry>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

/** A pasted link opens above the role's first screen, so Back has somewhere to go. */
export function linkingFor(role: Role): LinkingOptions<ReactNavigation.RootParamList> {
  const workspace = workspaces[role]?.feature.screens;
  const screens = {
    ...(workspace && { Workspace: { initialRouteName: Object.keys(workspace)[0], screens: pathsOf(workspace) } }),
    Home: { screens: { RideTab: 'ride', FoodTab: 'food' } },
    ...pathsOf(everyonesScreens),
  };
  const config = { path: webBase, screens: { Main: { initialRouteName: workspace ? 'Workspace' : 'Home', screens } } };
  return { prefixes: [createURL('/')], config: config as never };
}
