import { useEffect, useRef } from 'react';

/** Has the browser ask before a reload or a closed tab loses typed text. Call the result when the user chooses to stay. */
export function usePageGuard(dirty: boolean): () => void {
  const link = useRef('');
  useEffect(() => {
    if (!dirty) return undefined;
    link.current = location.href;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [dirty]);
  // React Navigation undoes the browser's Back only to an entry that it made since the page loaded.
  return () => {
    if (location.href !== link.current) history.pushState(null, '', link.current);
  };
}
