import { useWords } from "../../../hooks/useWords";
import TimeForm from "../TimeForm";

// Corrects the time at which a release was deployed.
const DeployTimeForm = ({ record }) => {
  const t = useWords();
  const title = t("monitoring.correctTime");
  return <TimeForm record={record} name="deployedAt" type="correctDeployTime" title={title} />;
};

export default DeployTimeForm;
