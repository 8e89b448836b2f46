import { useState } from "react";
import { useDispatch } from "react-redux";
import { useForm } from "../../hooks/useForm";
import { readInput, templateItemInput } from "../../rules/inputs";
import { draftOfTemplate } from "../../rules/templates";
import { makeId } from "../../store";
import { draftKey } from "../../store/drafts";

const NEW_TEMPLATE = { name: "", phase: "pre", items: [] };

// The draft that the template editor and its item forms all change, until the editor's Save.
export const useTemplateDraft = (stored) => {
  const dispatch = useDispatch();
  const id = stored?.template.id;
  const keyOf = (...path) => draftKey(...(id ? ["template", id] : ["newTemplate"]), ...path);
  const [initial] = useState(() => (stored ? draftOfTemplate(stored) : NEW_TEMPLATE));
  return {
    form: useForm(initial, keyOf()),
    keyOf,
    editorRoute: id ? `/template/${id}` : "/template",
    routeOf: (page, params) => ({
      pathname: `/template-${page}`,
      params: { ...(id && { id }), ...params },
    }),
    itemOf: (fields) => ({
      id: fields.id ?? dispatch(makeId()),
      ...readInput(templateItemInput, fields),
    }),
  };
};
