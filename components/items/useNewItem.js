import { useRef } from "react";
import { useReturn } from "../../hooks/useReturn";

// On return from a form that added to `items`, calls `onNew` with the id of the first new one.
export const useNewItem = (items, onNew) => {
  const known = useRef(items);
  useReturn(() => {
    const ids = new Set(known.current.map(({ id }) => id));
    const added = items.find(({ id }) => !ids.has(id));
    known.current = items;
    if (added) onNew(added.id);
  });
};
