import { useAsk } from "../../../hooks/useAsk";
import DiscardDialog from "../overlay/DiscardDialog";

// Closes an overlay's form, asking first if anything was typed.
export const useCancel = (form, close) => {
  const ask = useAsk();
  return async () => {
    if (!form.dirty || (await ask(DiscardDialog))) close(false);
  };
};
