import type { DeskCounts } from '@moto/contract/desk';
import type { ArtName, IconName } from '@/component/common';
import type { en } from '@/i18n/texts/agent';

/** Each of the agent's screens has its title under its own name. */
export type SectionName = keyof typeof en.section;

interface Section {
  screen: Exclude<SectionName, 'AgentHome'>;
  icon: IconName;
  art: ArtName;
}

// Home and the desktop's side bar both show these.
export const queues: (Section & { count: keyof DeskCounts })[] = [
  { screen: 'Escalations', icon: 'alert-circle-outline', art: 'headphones', count: 'escalations' },
  { screen: 'StuckJobs', icon: 'time-outline', art: 'stopwatch', count: 'jobs' },
  { screen: 'Applications', icon: 'document-text-outline', art: 'id-card', count: 'applications' },
];
const tools: Section[] = [
  { screen: 'City', icon: 'map-outline', art: 'scooter' },
  { screen: 'FindAccount', icon: 'search-outline', art: 'search' },
  { screen: 'DeskRestaurants', icon: 'restaurant-outline', art: 'cook' },
  { screen: 'Agents', icon: 'people-outline', art: 'phone' },
  { screen: 'AgentRecord', icon: 'eye-outline', art: 'shield' },
];
const managerTools: Section[] = [
  { screen: 'Books', icon: 'bar-chart-outline', art: 'receipt' },
  { screen: 'Balances', icon: 'wallet-outline', art: 'cash' },
  { screen: 'Tariff', icon: 'pricetags-outline', art: 'clipboard' },
  { screen: 'Categories', icon: 'grid-outline', art: 'pizza' },
  { screen: 'LegalTexts', icon: 'document-text-outline', art: 'clipboard' },
];

export function toolsFor(manager: boolean): Section[] {
  return manager ? [...tools, ...managerTools] : tools;
}
