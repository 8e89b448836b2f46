import { useState } from "react";
import { useForm } from "../../hooks/useForm";
import { draftKey } from "../../util/draftKeys";
import { releasePath } from "./routes";
import { useReleaseAction } from "./useReleaseAction";

// The FormPage props of a form that saves its fields by one `action` on a release.
// `draft` is the path of its draft, and the rest is as for useForm.
export const useActionForm = ({ release }, { action, draft, offered, editing }) => {
  const perform = useReleaseAction(release.id);
  const [initial] = useState(offered);
  return {
    form: useForm(initial, draftKey("release", release.id, ...draft), { editing }),
    parent: releasePath(release.id),
    onSave: (fields, formKeys) => perform({ ...action, fields }, formKeys),
  };
};
