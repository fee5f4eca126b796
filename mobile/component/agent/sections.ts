import type { DeskCounts } from '@moto/contract/desk';
import { policy } from '@moto/contract/policy';
import type { ArtName, IconName } from '@/component/common';
import { useApiQuery, type ApiQuery } from '@/services/queries';
import type { AgentScreens } from './screens';

interface Section {
  screen: Exclude<keyof AgentScreens, 'AgentHome'>;
  icon: IconName;
  art: ArtName;
}

// Home and the desktop's side bar both show these.
export const queues: (Section & { count: keyof DeskCounts })[] = [
  { screen: 'Escalations', icon: 'alert-circle-outline', art: 'headphones', count: 'escalations' },
  { screen: 'StuckJobs', icon: 'time-outline', art: 'stopwatch', count: 'jobs' },
  { screen: 'Applications', icon: 'document-text-outline', art: 'id-card', count: 'applications' },
];
export const tools: Section[] = [
  { screen: 'FindAccount', icon: 'search-outline', art: 'search' },
  { screen: 'AddRestaurant', icon: 'restaurant-outline', art: 'cook' },
  { screen: 'Agents', icon: 'people-outline', art: 'phone' },
  { screen: 'AgentRecord', icon: 'eye-outline', art: 'shield' },
];

/** Events are hints, so whatever an agent has open is also fetched on a timer. */
export const keptFresh = { refetchInterval: policy.jobs.refetchMs };

export function useDeskCounts(): ApiQuery<DeskCounts> {
  return useApiQuery('GET /desk/counts', {}, keptFresh);
}
