import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

// The time, renewed just after each minute begins and whenever the user comes back.
export const useNow = () => {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer;
      const renew = () => {
        clearTimeout(timer);
        setNow(Date.now());
        timer = setTimeout(renew, MINUTE_MS - (Date.now() % MINUTE_MS));
      };
      renew();
      const subscription = AppState.addEventListener("change", renew);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, []),
  );
  return now;
};
