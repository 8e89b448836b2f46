import { useTranslation } from "react-i18next";
import TimeForm from "../TimeForm";

// Corrects the time at which a release was deployed.
const DeployTimeForm = ({ record }) => {
  const { t } = useTranslation();
  const title = t("monitoring.correctTime");
  return <TimeForm record={record} name="deployedAt" type="correctDeployTime" title={title} />;
};

export default DeployTimeForm;
