import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChevronRight } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors } from "../../../constants/tokens";
import { useAsk } from "../../../hooks/useAsk";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import Icon from "../../UI/Icon";
import DecisionFacts from "./DecisionFacts";
import PastDecision from "./PastDecision";

// A recorded decision. It opens as it stood.
const DecisionCard = ({ decision }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  return (
    <Card onPress={() => ask(PastDecision, { decision })}>
      <DecisionFacts decision={decision} />
      <View style={layout.row}>
        <AppText variant="label" color={colors.primary} style={layout.fill}>
          {t("past.open")}
        </AppText>
        <Icon icon={ChevronRight} color={colors.primary} />
      </View>
    </Card>
  );
};

export default DecisionCard;
