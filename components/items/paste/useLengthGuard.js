import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { lengthRefusalOf } from "../../../util/paste/limits";

// Keeps a text over the limit out of the field, where laying it out alone would take seconds.
export const useLengthGuard = () => {
  const [refusal, setRefusal] = useState(null);

  // A browser lays the text out before it reports a change, so there it is stopped on its way in.
  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const check = (event) => {
      const found = lengthRefusalOf(event.data ?? "");
      if (!found) return;
      event.preventDefault();
      setRefusal(found);
    };
    document.addEventListener("beforeinput", check);
    return () => document.removeEventListener("beforeinput", check);
  }, []);

  const admits = (text) => {
    const found = lengthRefusalOf(text);
    setRefusal(found);
    return !found;
  };
  return { refusal, admits };
};
