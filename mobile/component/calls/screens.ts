import type { Feature } from '@/component/feature';

export type CallsScreens = object;

export const calls: Feature<CallsScreens> = {
  screens: {},
};
