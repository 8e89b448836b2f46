import { useDiscardGuard } from "./useDiscardGuard";

// The two ways out of a dialog that holds a form. `cancel` resolves to whether it closed.
export const useDialogForm = (form, onSave, close) => {
  const mayDiscard = useDiscardGuard(form);
  return {
    save: async () => {
      const saved = await form.submit(onSave);
      if (!saved) return;
      form.finish();
      close(saved);
    },
    cancel: async () => {
      const discarded = await mayDiscard();
      if (discarded) close(false);
      return discarded;
    },
  };
};
