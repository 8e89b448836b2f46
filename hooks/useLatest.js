import { useCallback, useLayoutEffect, useRef } from "react";

// A function that never changes, and calls the `handler` of the latest draw.
export const useLatest = (handler) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
};
