import { useState } from "react";
import { useDevice } from "../../hooks/useDevice";
import { useForm } from "../../hooks/useForm";
import { readInput, templateItemInput } from "../../rules/inputs";
import { draftOfTemplate } from "../../rules/templates";
import { draftKey } from "../../util/draftKeys";

const NEW_TEMPLATE = { name: "", phase: "pre", items: [] };

// The draft that the template editor and its item forms all change, until the editor's Save.
export const useTemplateDraft = (stored) => {
  const { newId } = useDevice();
  const id = stored?.template.id;
  const keyOf = (...path) => draftKey(...(id ? ["template", id] : ["newTemplate"]), ...path);
  const [initial] = useState(() => (stored ? draftOfTemplate(stored) : NEW_TEMPLATE));
  return {
    form: useForm(initial, keyOf(), { editing: !!stored }),
    keyOf,
    editorRoute: id ? `/template/${id}` : "/template",
    routeOf: (page, params) => ({
      pathname: `/template-${page}`,
      params: { ...(id && { id }), ...params },
    }),
    itemOf: (fields) => ({
      id: fields.id ?? newId(),
      ...readInput(templateItemInput, fields),
    }),
  };
};
