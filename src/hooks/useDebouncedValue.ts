import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** The value as it was when it last stopped changing. */
export function useDebouncedValue<T>(value: T): T {
  const [debounced, setDebounced] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debounced;
}
