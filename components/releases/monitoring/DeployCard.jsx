import { View } from "react-native";
import { Pencil } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { isMonitored } from "../../../rules/stages";
import { formatTime } from "../../../util/time";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import IconAction from "../../UI/IconAction";
import WayBack from "../decision/WayBack";
import MoveButtons from "../MoveButtons";
import { openReleasePage } from "../routes";
import { useReleaseMoves } from "../useReleaseMoves";

// When the release was deployed, and when to roll it back.
const DeployCard = ({ record }) => {
  const t = useWords();
  const { rollBack } = useReleaseMoves(record);
  const { id, deployedAt } = record.release;
  const text = deployedAt ? formatTime(t, deployedAt) : t("monitoring.notDeployed");
  const title = t("monitoring.correctTime");
  const correct = () => openReleasePage(id, "deploy-time");
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <FactList facts={[{ label: t("field.deployedAt"), text }]} />
        </View>
        {isMonitored(record) && <IconAction icon={Pencil} label={title} onPress={correct} />}
      </View>
      <WayBack release={record.release} />
      <MoveButtons look="caution" moves={[rollBack]} />
    </Card>
  );
};

export default DeployCard;
