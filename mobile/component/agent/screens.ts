import { screen, type Feature } from '@/component/feature';

export type AgentScreens = {
  AgentHome: undefined;
};

export const agent: Feature<AgentScreens> = {
  screens: {
    AgentHome: screen('desk', () => import('./AgentHomeScreen')),
  },
  drawer: [{ screen: 'AgentHome', icon: 'headset-outline', label: 'agent.title' }],
};
