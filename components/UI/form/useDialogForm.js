import { useDiscardGuard } from "./useDiscardGuard";

// The two ways out of a dialog that holds a form.
export const useDialogForm = (form, onSave, close) => {
  const { mayLeave } = useDiscardGuard(form);
  return {
    save: async () => {
      const saved = await form.submit(onSave);
      if (saved) close(saved);
    },
    cancel: async () => {
      if (await mayLeave()) close(false);
    },
  };
};
