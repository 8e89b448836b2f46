import { useTranslation } from "react-i18next";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import PageOverlay from "../../UI/overlay/PageOverlay";
import PageScroll from "../../UI/page/PageScroll";
import Screen from "../../UI/page/Screen";
import DecisionFacts from "./DecisionFacts";
import Snapshot from "./Snapshot";

// A decision as it stood, whatever has changed since.
const PastDecision = ({ decision, close }) => {
  const { t } = useTranslation();
  return (
    <PageOverlay title={t("past.title")} onBack={close}>
      <Screen title={t("past.title")} onBack={close}>
        <PageScroll tabIndex={0}>
          <Card>
            <DecisionFacts decision={decision} timePattern="zoned" />
          </Card>
          {decision.snapshot ? (
            <Snapshot snapshot={decision.snapshot} />
          ) : (
            <AppText muted>{t("past.noSnapshot")}</AppText>
          )}
        </PageScroll>
      </Screen>
    </PageOverlay>
  );
};

export default PastDecision;
