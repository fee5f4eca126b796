import type { JobKind } from '@moto/contract/jobs';
import { screen, type Feature } from '@/component/feature';
import { feedbackUpdates } from './queries';

export type FeedbackScreens = {
  Feedback: { jobId: string; kind: JobKind };
  Blocks: undefined;
};

export const feedback: Feature<FeedbackScreens> = {
  screens: {
    Feedback: screen('feedback/:kind/:jobId', () => import('./FeedbackScreen')),
    Blocks: screen('blocks', () => import('./BlocksScreen')),
  },
  updates: feedbackUpdates,
};
