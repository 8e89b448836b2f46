import { useWords } from "../../../hooks/useWords";
import { withoutWaivers } from "../../../rules/concerns";
import { concernsThen, recordAsItStood } from "../../../rules/snapshots";
import { lacksBlockingItems } from "../../../rules/status";
import { factsOf, releaseFacts } from "../../../util/wording/values";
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
  // The removals name the waivers.
  const concerns = withoutWaivers(concernsThen(decision));
  const facts = [...releaseFacts(t, record.release), ...factsOf(t, record.release, ["stage"])];
  const part = (key, content) => (
    <Section title={t(key)}>
      <Card>{content}</Card>
    </Section>
  );
  return (
    <>
      {lacksBlockingItems(record) && <AppText muted>{t("gate.noBlockers")}</AppText>}
      {concerns.length > 0 && part("past.concerns", <ConcernList concerns={concerns} />)}
      <RemovedBlockers record={record} />
      {part("past.details", <FactList facts={facts} />)}
    </>
  );
};

export default SnapshotFacts;
