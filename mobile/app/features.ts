import type { Role } from '@moto/contract/route';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { lazyPart, type Feature } from '@/component/feature';
import { addresses, type AddressesScreens } from '@/component/addresses/screens';
import { agent, type AgentScreens } from '@/component/agent/screens';
import { application, type ApplicationScreens } from '@/component/application/screens';
import { auth, type AuthScreens } from '@/component/auth/screens';
import { calls, type CallsScreens } from '@/component/calls/screens';
import { chat, type ChatScreens } from '@/component/chat/screens';
import { driver, type DriverScreens } from '@/component/driver/screens';
import { feedback, type FeedbackScreens } from '@/component/feedback/screens';
import { food, type FoodScreens } from '@/component/food/screens';
import { history, type HistoryScreens } from '@/component/history/screens';
import { jobs } from '@/component/jobs/screens';
import { partner, type PartnerScreens } from '@/component/partner/screens';
import { payments, type PaymentsScreens } from '@/component/payments/screens';
import { privacy, type PrivacyScreens } from '@/component/privacy/screens';
import { restaurants, type RestaurantsScreens } from '@/component/restaurants/screens';
import { rides, type RidesScreens } from '@/component/rides/screens';
import { support, type SupportScreens } from '@/component/support/screens';

export type HomeTabs = Record<'RideTab' | 'FoodTab', undefined>;

type EveryScreen = { Home: NavigatorScreenParams<HomeTabs> | undefined } & HomeTabs &
  AddressesScreens &
  AgentScreens &
  ApplicationScreens &
  AuthScreens &
  CallsScreens &
  ChatScreens &
  DriverScreens &
  FeedbackScreens &
  FoodScreens &
  HistoryScreens &
  PartnerScreens &
  PaymentsScreens &
  PrivacyScreens &
  RestaurantsScreens &
  RidesScreens &
  SupportScreens;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends EveryScreen {}
  }
}

/** Every account has these, in the main stack. Their order is the drawer's. */
export const everyonesFeatures: Feature[] = [
  auth,
  jobs,
  food,
  restaurants,
  rides,
  history,
  addresses,
  payments,
  support,
  privacy,
  calls,
  chat,
  feedback,
  application,
];

/** A working role's screens live in its own navigator, which is the main stack's `Workspace`. */
export const workspaces: Partial<Record<Role, { feature: Feature; Navigator: ComponentType }>> = {
  driver: { feature: driver, Navigator: lazyPart(() => import('./DriverNavigator')) },
  partner: { feature: partner, Navigator: lazyPart(() => import('./PartnerNavigator')) },
  agent: { feature: agent, Navigator: lazyPart(() => import('./AgentNavigator')) },
};

export function featuresOf(role: Role): Feature[] {
  const workspace = workspaces[role];
  return workspace ? [...everyonesFeatures, workspace.feature] : everyonesFeatures;
}

export const everyonesScreens = Object.fromEntries(everyonesFeatures.flatMap(({ screens }) => Object.entries(screens)));
