import { useLayoutEffect, useRef } from 'react';

/** For listeners that are attached once and must see the newest props. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
