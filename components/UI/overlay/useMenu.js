import { useCallback } from "react";
import { useAsk } from "../../../hooks/useAsk";
import ActionSheet from "./ActionSheet";

// Opens a bottom sheet of choices and runs the chosen one. Falsy choices are left out.
export const useMenu = () => {
  const ask = useAsk();
  return useCallback(
    async (title, choices, header) => {
      const run = await ask(ActionSheet, { title, header, choices: choices.filter(Boolean) });
      await run?.();
    },
    [ask],
  );
};
