import { useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { InvalidInput } from "../rules/refusals";
import { draftDropped, draftEdited } from "../store/drafts";
import { fieldFaultText } from "../util/faultText";

const UNTOUCHED = {};
const same = (a, b) => JSON.stringify(a ?? "") === JSON.stringify(b ?? "");

// A form's values and errors. With `keptAs`, its draft outlives the view.
export const useForm = (initial, keptAs) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ownKey = useId();
  const key = keptAs ?? ownKey;
  const edits = useSelector((state) => state.drafts[key] ?? UNTOUCHED);
  const [errors, setErrors] = useState(UNTOUCHED);
  const [focusRequest, setFocusRequest] = useState(null);
  const values = { ...initial, ...edits };

  useEffect(() => () => dispatch(draftDropped(ownKey)), [dispatch, ownKey]);

  const set = (field, value) => {
    dispatch(draftEdited({ key, field, value }));
    const others = Object.entries(errors).filter(([path]) => path.split(".")[0] !== field);
    if (others.length < Object.keys(errors).length) setErrors(Object.fromEntries(others));
  };

  const errorProps = (path) => ({
    error: errors[path] && fieldFaultText(t, errors[path]),
    focusRequest: focusRequest?.path === path ? focusRequest : null,
  });

  // The rules judge the values where they are written; their faults come back to the fields.
  const submit = async (save) => {
    try {
      return await save(values);
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      setErrors(error.errors);
      setFocusRequest({ path: Object.keys(error.errors)[0] });
      return false;
    }
  };

  return {
    key,
    values,
    errors,
    dirty: Object.keys(edits).some((field) => !same(edits[field], initial[field])),
    set,
    submit,
    errorProps,
    reset: () => dispatch(draftDropped(key)),
    field: (name) => ({
      label: t(`field.${name}`),
      value: values[name],
      onChange: (value) => set(name, value),
      ...errorProps(name),
    }),
  };
};
