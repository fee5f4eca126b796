import type { JobKind } from '@moto/contract/jobs';
import { screen, type Feature } from '@/component/feature';

export type FeedbackScreens = {
  Feedback: { jobId: string; kind: JobKind };
};

export const feedback: Feature<FeedbackScreens> = {
  screens: {
    Feedback: screen('feedback/:kind/:jobId', () => import('./FeedbackScreen')),
  },
  refetch: { 'order.status': ['GET /ratings/due'], 'ride.status': ['GET /ratings/due'] },
};
