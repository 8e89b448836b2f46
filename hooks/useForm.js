import { weakMapMemoize } from "@reduxjs/toolkit";
import { useCallback, useMemo, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { InvalidInput } from "../rules/refusals";
import { draftEdited, dropDrafts } from "../store/drafts";
import { fieldFaultText } from "../util/faultText";
import { useWords } from "./useWords";

const NONE = {};
const asTyped = (value) =>
  value && typeof value === "object" ? JSON.stringify(value) : String(value ?? "");

const withoutErrorsOf = (field) => (errors) => {
  const others = Object.entries(errors).filter(([path]) => path.split(".")[0] !== field);
  return others.length < Object.keys(errors).length ? Object.fromEntries(others) : errors;
};

// A form's values and errors. What differs from `initial` is its draft, kept under `key`.
// While `initial` is the same object, so is each field's handler, and a key redraws one field.
export const useForm = (initial, key) => {
  const t = useWords();
  const store = useStore();
  const draft = useSelector((state) => state.drafts[key]);
  const [restored, setRestored] = useState(!!draft);
  const [lastEdits, setLastEdits] = useState(null);
  const [errors, setErrors] = useState(NONE);
  const [focusRequest, setFocusRequest] = useState(null);
  if (restored && !draft) setRestored(false);
  const edits = lastEdits ?? draft ?? NONE;
  const values = { ...initial, ...edits };

  // `next` is the new value, or a function of the present one.
  const set = useCallback(
    (field, next) => {
      const present = () => store.getState().drafts[key]?.[field] ?? initial[field];
      const value = typeof next === "function" ? next(present()) : next;
      const changed = asTyped(value) !== asTyped(initial[field]);
      store.dispatch(draftEdited({ key, field, value: changed ? value : undefined }));
      setErrors(withoutErrorsOf(field));
    },
    [store, initial, key],
  );
  const setterOf = useMemo(() => weakMapMemoize((field) => (value) => set(field, value)), [set]);

  const focus = (path) => setFocusRequest({ path });
  const reset = () => {
    store.dispatch(dropDrafts((other) => other.startsWith(key)));
    setErrors(NONE);
  };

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

  return {
    values,
    errors,
    restored,
    dirty: !!draft,
    set,
    focus,
    reset,
    errorProps,
    submit: (save) => (async () => save(values, edits))().catch(showFaults),
    // Drops the draft, but keeps its text on show while the form slides away.
    finish: () => {
      setLastEdits(edits);
      reset();
    },
    field: (name) => ({
      label: t(`field.${name}`),
      value: values[name],
      onChange: setterOf(name),
      ...errorProps(name),
    }),
  };
};
