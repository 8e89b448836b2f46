import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "./useDevice";
import { useReturn } from "./useReturn";

const MINUTE_MS = 60_000;

// The time, renewed just after each minute begins and whenever the user comes back.
export const useNow = () => {
  const { now: readClock } = useDevice();
  const [now, setNow] = useState(readClock);
  useReturn(() => setNow(readClock()));
  useEffect(() => {
    let timer;
    const schedule = () => {
      clearTimeout(timer);
      timer = setTimeout(renew, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    const renew = () => {
      setNow(readClock());
      schedule();
    };
    schedule();
    const subscription = AppState.addEventListener("change", renew);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [readClock]);
  return now;
};
