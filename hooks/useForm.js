import { weakMapMemoize } from "@reduxjs/toolkit";
import { useCallback, useMemo, useState } from "react";
import { InvalidInput } from "../rules/refusals";
import { fieldFaultText } from "../util/faultText";
import { useDraft } from "./useDraft";
import { useWords } from "./useWords";

const withoutErrorsOf = (field) => (errors) => {
  const others = Object.entries(errors).filter(([path]) => path.split(".")[0] !== field);
  return others.length < Object.keys(errors).length ? Object.fromEntries(others) : errors;
};

// A form's values and errors. It saves what it shows, so when it is `editing` a record, `offered`
// holds just the fields that can be edited. While that is the same object, so is each field's
// handler, and a key redraws one field.
export const useForm = (offered, key, { editing = false } = {}) => {
  const t = useWords();
  const { set: setValue, hold, drop, startOver, ...draft } = useDraft(offered, key, editing);
  const [errors, setErrors] = useState({});
  const [focusRequest, setFocusRequest] = useState(null);

  const set = useCallback(
    (field, next) => {
      setValue(field, next);
      setErrors(withoutErrorsOf(field));
    },
    [setValue],
  );
  const setterOf = useMemo(() => weakMapMemoize((field) => (value) => set(field, value)), [set]);
  const focus = (path) => setFocusRequest({ path });

  // The rules judge the values where they are written; their faults come back to the fields.
  const showFaults = (error) => {
    if (!(error instanceof InvalidInput)) throw error;
    setErrors(error.errors);
    focus(Object.keys(error.errors)[0]);
    return false;
  };
  const errorProps = useCallback(
    (path) => ({
      error: errors[path] && fieldFaultText(t, errors[path]),
      focusRequest: focusRequest?.path === path ? focusRequest : null,
    }),
    [errors, focusRequest, t],
  );

  const send = async (save) => {
    hold();
    const saved = await save(draft.values, [key]);
    // A write has taken the draft with it, but a form that saves into its editor makes none.
    if (saved) drop();
    return saved;
  };

  return {
    ...draft,
    errors,
    set,
    focus,
    errorProps,
    // `save(values, formKeys)` hands `formKeys` to its write, and resolves to whether it saved.
    submit: (save) => send(save).catch(showFaults),
    discard: () => {
      hold();
      drop();
    },
    reset: () => {
      startOver();
      setErrors({});
    },
    field: (name) => ({
      label: t(`field.${name}`),
      value: draft.values[name],
      onChange: setterOf(name),
      ...errorProps(name),
    }),
  };
};
