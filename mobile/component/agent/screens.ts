import { t } from 'i18next';
import { screen, type Feature } from '@/component/feature';
import { goToWorkspace, isWatching } from '@/services/navigation';
import { agentUpdates } from './queries';

/** With an id, a queue shows that item: beside the list on a desktop, in its place on a phone. */
type Queue = { id?: string } | undefined;

export type AgentScreens = {
  AgentHome: undefined;
  City: Queue;
  Escalations: Queue;
  StuckJobs: Queue;
  Applications: Queue;
  FindAccount: undefined;
  DeskRestaurants: Queue;
  AddRestaurant: undefined;
  EditRestaurant: { id: string };
  LoadMenu: { id: string };
  Categories: undefined;
  Agents: undefined;
  AgentRecord: undefined;
  Books: undefined;
  Balances: undefined;
  LedgerAccount: { id: string };
  Tariff: undefined;
  LegalTexts: undefined;
};

export const agent: Feature<AgentScreens> = {
  screens: {
    AgentHome: screen('desk', () => import('./AgentHomeScreen')),
    City: screen('desk/city', () => import('./city/CityScreen')),
    Escalations: screen('desk/escalations', () => import('./cases/EscalationsScreen')),
    StuckJobs: screen('desk/stuck', () => import('./jobs/StuckJobsScreen')),
    Applications: screen('desk/applications', () => import('./drivers/ApplicationsScreen')),
    FindAccount: screen('desk/find', () => import('./accounts/FindAccountScreen')),
    DeskRestaurants: screen('desk/restaurants', () => import('./restaurants/RestaurantsScreen')),
    AddRestaurant: screen('desk/add-restaurant', () => import('./restaurants/AddRestaurantScreen')),
    EditRestaurant: screen('desk/restaurants/:id/edit', () => import('./restaurants/EditRestaurantScreen')),
    LoadMenu: screen('desk/restaurants/:id/menu', () => import('./restaurants/LoadMenuScreen')),
    Categories: screen('desk/categories', () => import('./restaurants/CategoriesScreen')),
    Agents: screen('desk/agents', () => import('./team/AgentsScreen')),
    Books: screen('desk/books', () => import('./money/BooksScreen')),
    Balances: screen('desk/balances', () => import('./money/BalancesScreen')),
    LedgerAccount: screen('desk/balances/:id', () => import('./money/AccountScreen')),
    LegalTexts: screen('desk/legal', () => import('./privacy/LegalTextsScreen')),
    Tariff: screen('desk/tariff', () => import('./money/TariffScreen')),
    AgentRecord: screen('desk/record', () => import('./team/RecordScreen')),
  },
  drawer: [{ screen: 'AgentHome', icon: 'headset-outline', label: 'agent.title' }],
  updates: agentUpdates,
  notices: {
    'desk.alert': ({ id, code, attention }) =>
      isWatching('StuckJobs', id)
        ? null
        : {
            title: t('agent.jobs.alert', { code }),
            body: t(`agent.attention.${attention}`),
            open: () => goToWorkspace('StuckJobs', { id }),
          },
  },
};
