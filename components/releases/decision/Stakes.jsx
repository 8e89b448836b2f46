import { useTranslation } from "react-i18next";
import { tones } from "../../../constants/tokens";
import { factsOf } from "../../../util/wording";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import Section from "../../UI/Section";
import WayBack from "./WayBack";

// What is being released, whom it touches, and how to get back.
const Stakes = ({ release }) => {
  const { t } = useTranslation();
  const facts = factsOf(t, release, ["version", "risk", "impactScope"]).map((fact) =>
    fact.field === "risk" && release.risk === "high" ? { ...fact, color: tones.red.ink } : fact,
  );
  return (
    <Section title={t("decision.stakes")}>
      <Card>
        <FactList facts={facts} />
        <WayBack release={release} />
      </Card>
    </Section>
  );
};

export default Stakes;
