import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useRestaurantList } from '@/component/food/list/useRestaurantList';
import { useDebounced } from '@/utils/useDebounced';

/** How long the first screen waits for a place to look around. */
const PATIENCE_MS = 50;

function AskForRestaurants({ onDone }: { onDone: (done: true) => void }): ReactNode {
  const { isFetching } = useRestaurantList().restaurants;
  useEffect(() => {
    const timer = setTimeout(() => onDone(true), isFetching ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isFetching, onDone]);
  return null;
}

/** Reads the saved answers and sends a customer's first request before the first screen is drawn, which takes a while. */
export function HeadStart({ ordering, children }: { ordering: boolean; children: ReactNode }): ReactNode {
  const restoring = useIsRestoring();
  const [asked, setAsked] = useState(!ordering);
  // A request that nobody waits for is cancelled, so the asker stays until Home has taken over.
  const takenOver = useDebounced(asked);
  return (
    <>
      {!takenOver && <AskForRestaurants onDone={setAsked} />}
      {asked && !restoring && children}
    </>
  );
}
