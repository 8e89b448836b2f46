import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useAsk } from "../../../hooks/useAsk";
import { useBrowserBack } from "../../../hooks/useBrowserBack";
import DiscardDialog from "../overlay/DiscardDialog";
import FormPage from "./FormPage";

// A form that is a route of its own. Leaving it with changes asks first, by any way out.
const FormRoute = ({ form, onSave, onSaved = router.back, ...page }) => {
  const ask = useAsk();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(form.dirty, async ({ data }) => {
    if (saved.current || (await ask(DiscardDialog))) navigation.dispatch(data.action);
  });

  useBrowserBack(form.dirty, router.back);

  const save = async () => {
    if (saved.current || !(await form.submit(onSave))) return;
    saved.current = true;
    onSaved();
  };
  return <FormPage onSave={save} onCancel={router.back} {...page} />;
};

export default FormRoute;
