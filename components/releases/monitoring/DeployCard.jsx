import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pencil } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useAsk } from "../../../hooks/useAsk";
import { formatTime } from "../../../util/time";
import Card from "../../UI/Card";
import FactList from "../../UI/FactList";
import IconAction from "../../UI/IconAction";
import WayBack from "../decision/WayBack";
import TimeForm from "../TimeForm";

// When the release was deployed, and when to roll it back.
const DeployCard = ({ release, perform, children }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const { deployedAt, stage } = release;
  const text = deployedAt ? formatTime(t, deployedAt) : t("monitoring.notDeployed");
  const title = t("monitoring.correctTime");
  const correct = () =>
    ask(TimeForm, {
      title,
      name: "deployedAt",
      value: deployedAt ?? release.scheduledAt,
      onSave: (fields) => perform({ type: "correctDeployTime", fields }),
    });
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <FactList facts={[{ label: t("field.deployedAt"), text }]} />
        </View>
        {stage === "monitoring" && <IconAction icon={Pencil} label={title} onPress={correct} />}
      </View>
      <WayBack release={release} />
      {children}
    </Card>
  );
};

export default DeployCard;
