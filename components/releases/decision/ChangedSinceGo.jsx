import { useWords } from "../../../hooks/useWords";
import { beyond, concernsOf, withoutWaivers } from "../../../rules/concerns";
import { WAIVER_KINDS } from "../../../rules/concernTable";
import { endingConcerns } from "../../../rules/status";
import Card from "../../UI/Card";
import Section from "../../UI/Section";
import ConcernList from "../ConcernList";

// What is no longer as it was when the Go was given, old beside new. The removals below it name
// the waivers, and the notice above it what the ending kept.
const ChangedSinceGo = ({ record }) => {
  const t = useWords();
  const all = concernsOf(record, {}, ["otherVersion", "changedSinceGo", ...WAIVER_KINDS]);
  const concerns = beyond(endingConcerns(record), withoutWaivers(all));
  if (concerns.length === 0) return null;
  return (
    <Section title={t("decision.changedSinceGo")}>
      <Card>
        <ConcernList concerns={concerns} atFirst={5} />
      </Card>
    </Section>
  );
};

export default ChangedSinceGo;
