import { useWords } from "../../../hooks/useWords";
import { concernsOf } from "../../../rules/concerns";
import { concernGroups } from "../../../util/wording/gate";
import BulletList from "../../UI/BulletList";
import Card from "../../UI/Card";
import Section from "../../UI/Section";

// What is no longer as it was when the Go was given, old beside new.
const ChangedSinceGo = ({ record }) => {
  const t = useWords();
  const concerns = concernsOf(record, {}, ["otherVersion", "changedSinceGo"]);
  if (concerns.length === 0) return null;
  return (
    <Section title={t("decision.changedSinceGo")} aside={concerns.length}>
      <Card>
        <BulletList lines={concernGroups(t, concerns).flatMap(({ lines }) => lines)} />
      </Card>
    </Section>
  );
};

export default ChangedSinceGo;
