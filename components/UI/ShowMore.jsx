import { useState } from "react";
import { useTranslation } from "react-i18next";
import Disclosure from "./Disclosure";

const SHOWN_AT_FIRST = 5;

// Shows the first few of `rows` through `children(rows)`, and the rest on request.
const ShowMore = ({ rows, children }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // One hidden row would take no less room than the line that offers it.
  if (rows.length <= SHOWN_AT_FIRST + 1) return children(rows);
  const label = open ? t("common.showFewer") : t("common.showAll", { total: rows.length });
  return (
    <>
      {children(open ? rows : rows.slice(0, SHOWN_AT_FIRST))}
      <Disclosure label={label} open={open} onToggle={() => setOpen(!open)} />
    </>
  );
};

export default ShowMore;
