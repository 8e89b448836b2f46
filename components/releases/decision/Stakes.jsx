import { useWords } from "../../../hooks/useWords";
import { factsOf } from "../../../util/wording/values";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import WayBack from "./WayBack";

// What is being released and when, whom it touches, and how to get back.
const Stakes = ({ release }) => {
  const t = useWords();
  return (
    <Card>
      <FactList
        facts={factsOf(t, release, ["scheduledAt", "version", "changeSummary", "impactScope"])}
      />
      <WayBack release={release} />
    </Card>
  );
};

export default Stakes;
