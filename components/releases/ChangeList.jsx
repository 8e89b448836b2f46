import { useWords } from "../../hooks/useWords";
import { withColon } from "../../util/wording/values";
import AppText from "../UI/AppText";
import ShowMore from "../UI/ShowMore";

// Worded changes ({ label, from, to }), old beside new.
const ChangeList = ({ changes }) => {
  const t = useWords();
  const line = ({ label, from, to }, index) => (
    <AppText key={index} variant="secondary" muted selectable>
      {withColon(t, label, from === null ? "" : `${from} → `)}
      <AppText variant="label">{to}</AppText>
    </AppText>
  );
  return (
    <ShowMore rows={changes} atFirst={10}>
      {(rows) => rows.map(line)}
    </ShowMore>
  );
};

export default ChangeList;
