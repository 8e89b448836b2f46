import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Blocker, Check, Clear } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { goObstacle } from "../../../rules/gate";
import AppButton from "../../UI/AppButton";
import Card from "../../UI/Card";
import IconLine from "../../UI/IconLine";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import Section from "../../UI/Section";
import TextField from "../../UI/form/TextField";
import { useReleaseAction } from "../useReleaseAction";

// Who decides and why, with Go and No-Go. The draft survives a trip to the checklist.
const DecisionForm = ({ record, onDecided }) => {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  const { id, owner, approver } = record.release;
  const perform = useReleaseAction(id);
  const form = useForm({ reason: "", decider: owner }, `decision/${id}`);
  const obstacle = goObstacle(record);
  const why = obstacle ? t(`refusal.${obstacle}`) : undefined;
  const others = Object.entries({ owner, approver }).filter(
    ([, name]) => name && name !== form.values.decider,
  );

  const decide = (verdict) => async () => {
    if (!(await form.submit((fields) => perform({ type: "decide", verdict, fields })))) return;
    form.reset();
    Keyboard.dismiss();
    announce(`event.${verdict}`);
    onDecided();
  };

  return (
    <Section title={t("decision.record")}>
      <Card style={layout.fields}>
        <View>
          <TextField {...form.field("decider")} />
          <PillRow>
            {others.map(([role, name]) => (
              <Pill
                key={role}
                label={`${t(`field.${role}`)}: ${name}`}
                onPress={() => form.set("decider", name)}
              />
            ))}
          </PillRow>
        </View>
        <TextField {...form.field("reason")} required multiline />
        <View style={layout.wrap}>
          <AppButton
            look="caution"
            icon={Clear}
            label={t("outcome.nogo")}
            onPress={decide("nogo")}
            style={layout.share}
          />
          <AppButton
            look="go"
            icon={Check}
            label={t("outcome.go")}
            accessibilityHint={why}
            disabled={!!obstacle}
            onPress={decide("go")}
            style={layout.share}
          />
        </View>
        {why && <IconLine icon={Blocker} tone={obstacle === "unmetBlockers" && "red"} text={why} />}
      </Card>
    </Section>
  );
};

export default DecisionForm;
