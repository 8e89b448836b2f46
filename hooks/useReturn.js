import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

// Calls `onReturn` each time that the screen comes back into view.
export const useReturn = (onReturn) => {
  const latest = useRef(onReturn);
  const hasLeft = useRef(false);
  useEffect(() => {
    latest.current = onReturn;
  });
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) latest.current();
      return () => {
        hasLeft.current = true;
      };
    }, []),
  );
};
