import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useReturn } from "./useReturn";

const MINUTE_MS = 60_000;
const readClock = () => new Date().toISOString();

// The time, renewed just after each minute begins and whenever the user comes back.
export const useNow = () => {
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
  }, []);
  return now;
};
