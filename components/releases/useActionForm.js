import { useState } from "react";
import { useForm } from "../../hooks/useForm";
import { draftKey } from "../../store/drafts";
import { releasePath } from "./routes";
import { useReleaseAction } from "./useReleaseAction";

// The FormPage props of a form that saves by one `action` on a release. `draft` is the path of its
// draft. With `row` it edits that row, and sends only the fields that were changed.
export const useActionForm = ({ release }, { action, draft, row, blank }) => {
  const perform = useReleaseAction(release.id);
  const [initial] = useState(row ?? blank ?? {});
  return {
    form: useForm(initial, draftKey("release", release.id, ...draft)),
    parent: releasePath(release.id),
    onSave: (values, edits) => perform({ ...action, fields: row ? edits : values }),
  };
};
