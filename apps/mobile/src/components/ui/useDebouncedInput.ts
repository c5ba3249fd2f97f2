import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** Returns `value` once the user has stopped changing it, so that typing sends one request. */
export function useDebouncedInput<Value>(value: Value): Value {
  const [debouncedValue] = useDebounce(value, DEBOUNCE_MS);
  return debouncedValue;
}
