import { useCallback, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { draftEdited, dropDraftsUnder } from "../store/drafts";
import { keysUnder } from "../util/draftKeys";

const asTyped = (value) =>
  value && typeof value === "object" ? JSON.stringify(value) : String(value ?? "");
const differ = (one, other) => asTyped(one) !== asTyped(other);

// The draft of a new thing comes back with all that its form had offered. In the draft of an edit,
// a field gives way if it has changed in the record since, or can no longer be edited.
const restoredFrom = ({ start, edits, fromDisk }, offered, editing) => {
  if (!editing) return { fromDisk, start, gaveWay: [] };
  const givesWay = (field) =>
    !(field in offered) || (start && differ(start[field], offered[field]));
  return { fromDisk, gaveWay: Object.keys(edits).filter(givesWay) };
};

// A form's values: those `offered`, under the draft that is kept at `key`.
export const useDraft = (offered, key, editing) => {
  const store = useStore();
  const draft = useSelector((state) => state.drafts[key]);
  const keys = useSelector((state) => keysUnder(state.drafts, key), shallowEqual);
  const [restored, setRestored] = useState(() => draft && restoredFrom(draft, offered, editing));
  const [heldEdits, setHeldEdits] = useState(null);
  const start = useMemo(() => ({ ...offered, ...restored?.start }), [offered, restored]);
  const edits = draft?.edits ?? heldEdits;
  const values = useMemo(() => ({ ...start, ...edits }), [start, edits]);

  // `next` is the new value, or a function of the present one.
  const set = useCallback(
    (field, next) => {
      const present = () => store.getState().drafts[key]?.edits[field] ?? start[field];
      const typed = typeof next === "function" ? next(present()) : next;
      const value = differ(typed, start[field]) ? typed : undefined;
      store.dispatch(draftEdited({ key, start, field, value }));
      setHeldEdits(null);
    },
    [store, start, key],
  );

  const giveWay = useEffectEvent(() => {
    for (const field of restored?.gaveWay ?? []) store.dispatch(draftEdited({ key, start, field }));
  });
  useLayoutEffect(() => giveWay(), []);

  return {
    values,
    restored,
    dirty: keys.length > 0,
    // The paths of the drafts that an editor's own forms have left inside it.
    unfinished: keys.filter((one) => one !== key).map((one) => one.slice(key.length).split("/")),
    set,
    // Keeps the text on show once its draft has gone, while the form slides away.
    hold: () => draft && setHeldEdits(draft.edits),
    drop: () => store.dispatch(dropDraftsUnder(key)),
    startOver: () => {
      store.dispatch(dropDraftsUnder(key));
      setRestored(null);
      setHeldEdits(null);
    },
  };
};
