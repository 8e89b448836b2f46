import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { space } from "../../../constants/tokens";
import { useFeedback } from "../../../hooks/useFeedback";
import { selectRelease } from "../../../store/records";
import { saveSetting } from "../../../store/settings";
import { ALL_FACTS, factsOf } from "../../../util/wording";
import Card from "../../UI/Card";
import Disclosure from "../../UI/Disclosure";
import FactList from "../../UI/FactList";

// The header and the notices show these already, unless they are too long for its two lines.
const SHOWN_ABOVE = ["title", "serviceName", "version", "risk", "completedAt"];
const SURELY_FITS = 24;

// Every tick renews the release's row, but none of its facts.
const sameFacts = (a, b) =>
  a === b || ALL_FACTS.every((field) => JSON.stringify(a?.[field]) === JSON.stringify(b?.[field]));

// Every filled field of the release. Folding it away is remembered.
const Overview = ({ releaseId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { report } = useFeedback();
  const release = useSelector((state) => selectRelease(state, releaseId)?.release, sameFacts);
  const hidden = useSelector((state) => state.settings.detailsHidden);
  if (!release) return null;

  const facts = factsOf(t, release, ALL_FACTS).filter(
    ({ field }) => !SHOWN_ABOVE.includes(field) || release[field].length > SURELY_FITS,
  );
  const toggle = () => report(() => dispatch(saveSetting("detailsHidden", !hidden)));
  return (
    <Card style={styles.card}>
      <Disclosure label={t("release.details")} open={!hidden} onToggle={toggle} />
      {!hidden && (
        <View style={styles.facts}>
          <FactList facts={facts} />
        </View>
      )}
    </Card>
  );
};

export default Overview;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  facts: { paddingBottom: space.lg },
});
