import { useEffect, useState } from 'react';

/**
 * Follows `value` one task later. `useDeferredValue` must not feed a FlashList: the list keeps row
 * indices from a render that React then discards, and reads past the end of the older data.
 */
export function useDelayedValue<Value extends object | undefined>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}
