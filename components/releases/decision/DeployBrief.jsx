import { useWords } from "../../../hooks/useWords";
import { factsOf } from "../../../util/wording/values";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import MoveButtons from "../MoveButtons";
import WayBack from "./WayBack";

// What someone who is deploying needs at hand: since when, for how long, whom to call, when to stop.
const DeployBrief = ({ release, rollBack }) => {
  const t = useWords();
  const start = release.deployStartedAt ? "deployStartedAt" : "scheduledAt";
  return (
    <Card>
      <FactList facts={factsOf(t, release, [start, "expectedDurationMin", "onCall"])} />
      <WayBack release={release} />
      <MoveButtons look="caution" moves={[rollBack]} />
    </Card>
  );
};

export default DeployBrief;
