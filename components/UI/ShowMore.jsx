import { useState } from "react";
import { useWords } from "../../hooks/useWords";
import Disclosure from "./Disclosure";

// These rows are all drawn at once, so one tap adds no more than this.
const MOST_ADDED = 20;

// Shows the first few of `rows` through `children(rows)`, and more on request.
const ShowMore = ({ rows, atFirst = 5, children }) => {
  const t = useWords();
  const [limit, setLimit] = useState(atFirst);
  // One hidden row would take no less room than the line that offers it.
  if (rows.length <= atFirst + 1) return children(rows);
  const hidden = rows.length - limit;
  const more =
    hidden > MOST_ADDED
      ? t("common.showMore", { added: MOST_ADDED, total: rows.length })
      : t("common.showAll", { total: rows.length });
  return (
    <>
      {children(rows.slice(0, limit))}
      <Disclosure
        label={hidden > 0 ? more : t("common.showFewer")}
        open={hidden <= 0}
        onToggle={() => setLimit(hidden > 0 ? limit + MOST_ADDED : atFirst)}
      />
    </>
  );
};

export default ShowMore;
