import { createContext, useContext, useRef } from "react";
import { useFeedback } from "./useFeedback";

// Shields the screen for the length of a double tap, and resolves when that is over.
export const TapShieldContext = createContext(null);

// Makes a press handler that runs once for two fast taps, and reports its failure.
export const useTap = (handler) => {
  const shield = useContext(TapShieldContext);
  const { report } = useFeedback();
  const busy = useRef(false);
  return async () => {
    if (busy.current) return;
    busy.current = true;
    await Promise.all([shield(), report(handler)]);
    busy.current = false;
  };
};
