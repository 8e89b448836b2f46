import { View } from "react-native";
import { layout } from "../../constants/layout";
import { shownOutcome } from "../../rules/stages";
import ValueBadge from "../UI/ValueBadge";

// A release's stage, outcome and risk. Beside the stepper, the stage is left out.
const StatusBadges = ({ record, withStage = true, textScale }) => {
  const { stage, risk } = record.release;
  const outcome = shownOutcome(record);
  return (
    <View style={layout.wrap}>
      {withStage && <ValueBadge of="stage" value={stage} />}
      {outcome !== "none" && <ValueBadge of="outcome" value={outcome} textScale={textScale} />}
      <ValueBadge of="risk" value={risk} textScale={textScale} />
    </View>
  );
};

export default StatusBadges;
