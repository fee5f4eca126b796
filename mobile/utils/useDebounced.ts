import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** The value as it was when it last stood still for `waitMs`. */
export function useDebounced<Value>(value: Value, waitMs = 250): Value {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
  useEffect(() => {
    settle(value);
    return () => settle.cancel();
  }, [settle, value]);
  return settled;
}
