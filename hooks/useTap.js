import { createContext, useContext, useRef } from "react";
import { useLatest } from "./useLatest";

// Runs a handler, reports its failure, and shields the screen for the length of a double tap.
// Resolves when both are over.
export const TapContext = createContext(null);

// Makes a press handler that runs once for two fast taps.
export const useTap = (handler) => {
  const runShielded = useContext(TapContext);
  const busy = useRef(false);
  return useLatest(async () => {
    if (busy.current) return;
    busy.current = true;
    await runShielded(handler);
    busy.current = false;
  });
};
