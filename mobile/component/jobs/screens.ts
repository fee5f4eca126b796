import type { Feature } from '@/component/feature';
import { jobsUpdates } from './queries';

/** What orders and rides share. It has no screen of its own. */
export const jobs: Feature = { screens: {}, updates: jobsUpdates };
