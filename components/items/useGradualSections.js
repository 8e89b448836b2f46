import { useEffect, useState } from "react";
import { firstRows } from "../../util/sectionRows";

const ROWS_A_TURN = 15;

// Gives out `sections` a few rows at a time, so that a long list shows and takes taps at once.
export const useGradualSections = (sections) => {
  const [limit, setLimit] = useState(ROWS_A_TURN);
  const total = sections.reduce((sum, { ids }) => sum + ids.length, 0);
  useEffect(() => {
    if (limit > total) return undefined;
    const frame = requestAnimationFrame(() => setLimit(limit + ROWS_A_TURN));
    return () => cancelAnimationFrame(frame);
  }, [limit, total]);
  return firstRows(sections, limit);
};
