import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

// Calls `onReturn` each time that the screen comes back into view.
export const useReturn = (onReturn) => {
  const latest = useRef(onReturn);
  // A screen under one that was opened by its address starts out of view.
  const hasLeft = useRef(!useNavigation().isFocused());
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
