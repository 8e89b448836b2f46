import { useAsk } from "../../../hooks/useAsk";
import DiscardDialog from "../overlay/DiscardDialog";

// Nothing typed is thrown away without a question. Each function resolves to whether to go on.
export const useDiscardGuard = (form) => {
  const ask = useAsk();
  const { dirty, unfinished } = form;
  return {
    mayLeave: async () => {
      if (dirty && !(await ask(DiscardDialog, { unfinished }))) return false;
      form.discard();
      return true;
    },
    mayDropUnfinished: async () =>
      unfinished.length === 0 || ask(DiscardDialog, { unfinished, onlyUnfinished: true }),
  };
};
