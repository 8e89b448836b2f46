import { useBrowserBack } from "../../../hooks/useBrowserBack";
import { useCancel } from "./useCancel";
import FormPage from "./FormPage";
import PageOverlay from "../overlay/PageOverlay";

// A form shown over the screen. It closes once `onSave` resolves to something truthy.
const FormOverlay = ({ form, onSave, close, ...page }) => {
  const cancel = useCancel(form, close);
  useBrowserBack(form.dirty, cancel);
  const save = async () => {
    if (await form.submit(onSave)) close(true);
  };
  return (
    <PageOverlay title={page.title} onBack={cancel}>
      <FormPage onSave={save} onCancel={cancel} {...page} />
    </PageOverlay>
  );
};

export default FormOverlay;
