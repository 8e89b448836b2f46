import { useWords } from "../../../hooks/useWords";
import { isBlocker } from "../../../rules/checklist";
import { concernsThen, recordAsItStood } from "../../../rules/snapshots";
import { ALL_FACTS, factsOf } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import Section from "../../UI/Section";
import ConcernList from "../ConcernList";
import RemovedBlockers from "./RemovedBlockers";

// What the decider saw: what was open or waived, and the release's details.
const SnapshotFacts = ({ decision }) => {
  const t = useWords();
  if (!decision.snapshot) return <AppText muted>{t("past.noSnapshot")}</AppText>;

  const record = recordAsItStood(decision.snapshot);
  const concerns = concernsThen(decision);
  const part = (key, content) => (
    <Section title={t(key)}>
      <Card>{content}</Card>
    </Section>
  );
  return (
    <>
      {!record.items.some(isBlocker) && <AppText muted>{t("gate.noBlockers")}</AppText>}
      {concerns.length > 0 && part("past.concerns", <ConcernList concerns={concerns} />)}
      <RemovedBlockers record={record} />
      {part(
        "past.details",
        <FactList facts={factsOf(t, record.release, [...ALL_FACTS, "stage"])} />,
      )}
    </>
  );
};

export default SnapshotFacts;
