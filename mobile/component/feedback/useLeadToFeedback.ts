import type { JobKind } from '@moto/contract/jobs';
import { useIsFocused, useNavigation, StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface Watch {
  jobId: string;
  kind: JobKind;
  running: boolean;
  /** It ended well, and left nothing that the customer must read first. */
  finished: boolean;
}

/** A job that finishes before the customer's eyes leads to Feedback. One that is opened afterwards stays put. */
export function useLeadToFeedback({ jobId, kind, running, finished }: Watch): void {
  const navigation = useNavigation();
  const [watched, setWatched] = useState<string>();
  if (running && watched !== jobId) setWatched(jobId);
  const due = useIsFocused() && watched === jobId && finished;
  useEffect(() => {
    if (due) navigation.dispatch(StackActions.replace('Feedback', { jobId, kind }));
  }, [due, navigation, jobId, kind]);
}
