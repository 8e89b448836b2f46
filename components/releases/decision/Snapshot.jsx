import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { isBlocker } from "../../../rules/checklist";
import { recordAsItStood, unmetBlockers, warningsOf } from "../../../rules/gate";
import { ALL_FACTS, factsOf } from "../../../util/wording";
import ItemBadges from "../../items/ItemBadges";
import AppText from "../../UI/AppText";
import BulletList from "../../UI/BulletList";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import Section from "../../UI/Section";
import Findings from "../Findings";
import RemovedBlockers from "./RemovedBlockers";

// What the decider saw: what was open, what had been waived, the details and the checklist.
const Snapshot = ({ snapshot }) => {
  const { t } = useTranslation();
  const record = recordAsItStood(snapshot);
  const unmet = unmetBlockers(record).map(({ title }) => title);
  const warnings = warningsOf(record);
  const part = (key, content) => (
    <Section title={t(key)}>
      <Card style={layout.fields}>{content}</Card>
    </Section>
  );
  const checklist = (
    <>
      {!record.items.some(isBlocker) && <AppText muted>{t("gate.noBlockers")}</AppText>}
      {record.items.map((item, index) => (
        <View key={index}>
          <AppText>{item.title}</AppText>
          <ItemBadges item={item} withStatus />
        </View>
      ))}
    </>
  );
  return (
    <>
      {unmet.length > 0 && part("decision.unmetBlockers", <BulletList lines={unmet} />)}
      {warnings.length > 0 && part("past.warnings", <Findings of="warning" findings={warnings} />)}
      <RemovedBlockers record={record} />
      {part(
        "past.details",
        <FactList facts={factsOf(t, record.release, [...ALL_FACTS, "stage"])} />,
      )}
      {part("past.checklist", checklist)}
    </>
  );
};

export default Snapshot;
