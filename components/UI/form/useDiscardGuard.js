import { useAsk } from "../../../hooks/useAsk";
import DiscardDialog from "../overlay/DiscardDialog";

// Resolves to whether a form may be left unsaved, asking first if anything was typed.
export const useDiscardGuard = (form) => {
  const ask = useAsk();
  return async () => {
    if (form.dirty && !(await ask(DiscardDialog))) return false;
    form.finish();
    return true;
  };
};
