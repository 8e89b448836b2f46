import { useFocusEffect, useNavigation } from "expo-router";
import { startTransition, useCallback, useRef } from "react";
import { useLatest } from "./useLatest";

// Calls `onReturn` each time that the screen comes back into view. The screen shows without
// waiting for what that redraws.
export const useReturn = (onReturn) => {
  const handleReturn = useLatest(onReturn);
  // A screen under one that was opened by its address starts out of view.
  const hasLeft = useRef(!useNavigation().isFocused());

  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) startTransition(handleReturn);
      return () => {
        hasLeft.current = true;
      };
    }, [handleReturn]),
  );
};
