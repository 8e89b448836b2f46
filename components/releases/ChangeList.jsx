import AppText from "../UI/AppText";
import ShowMore from "../UI/ShowMore";

const line = ({ label, from, to }, index) => (
  <AppText key={index} variant="secondary" muted selectable>
    {`${label}: ${from === null ? "" : `${from} → `}`}
    <AppText variant="label">{to}</AppText>
  </AppText>
);

// Worded changes ({ label, from, to }), old beside new.
const ChangeList = ({ changes }) => (
  <ShowMore rows={changes} atFirst={10}>
    {(rows) => rows.map(line)}
  </ShowMore>
);

export default ChangeList;
