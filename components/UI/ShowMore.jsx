import { useState } from "react";
import { useWords } from "../../hooks/useWords";
import Disclosure from "./Disclosure";

// Shows the first few of `rows` through `children(rows)`, and the rest on request.
const ShowMore = ({ rows, atFirst = 5, children }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  // One hidden row would take no less room than the line that offers it.
  if (rows.length <= atFirst + 1) return children(rows);
  const label = open ? t("common.showFewer") : t("common.showAll", { total: rows.length });
  return (
    <>
      {children(open ? rows : rows.slice(0, atFirst))}
      <Disclosure label={label} open={open} onToggle={() => setOpen(!open)} />
    </>
  );
};

export default ShowMore;
