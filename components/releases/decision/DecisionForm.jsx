import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { Keyboard, View } from "react-native";
import { Blocker, Check, Clear } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { useReveal } from "../../../hooks/useReveal";
import { useWords } from "../../../hooks/useWords";
import { goObstacle } from "../../../rules/stages";
import { draftKey } from "../../../util/draftKeys";
import AppButton from "../../UI/AppButton";
import Card from "../../UI/Card";
import RestoredNotice from "../../UI/form/RestoredNotice";
import TextField from "../../UI/form/TextField";
import IconLine from "../../UI/IconLine";
import { useReleaseAction } from "../useReleaseAction";
import DeciderField from "./DeciderField";

// Who decides and why, with Go and No-Go. Each new `request` for focus puts the caret in the reason.
const DecisionForm = ({ record, request, onDecided }) => {
  const t = useWords();
  const { announce } = useFeedback();
  const { id, owner } = record.release;
  const reveal = useReveal();
  const view = useRef(null);
  const perform = useReleaseAction(id);
  const initial = useMemo(() => ({ decider: owner }), [owner]);
  const form = useForm(initial, draftKey("release", id, "decision"));
  const obstacle = goObstacle(record);
  const why = obstacle ? t(`refusal.${obstacle}`) : undefined;

  const comeIntoReach = useEffectEvent(() => {
    reveal(view.current, { atFoot: true });
    form.focus("reason");
  });
  useEffect(() => {
    if (request?.focus) comeIntoReach();
  }, [request]);

  const decide = async (verdict) => {
    const save = (fields, formKeys) => perform({ type: "decide", verdict, fields }, formKeys);
    if (!(await form.submit(save))) return;
    form.reset();
    onDecided();
    Keyboard.dismiss();
    announce(`event.${verdict}`);
  };

  return (
    <View ref={view} collapsable={false}>
      <Card>
        <RestoredNotice form={form} />
        <DeciderField field={form.field("decider")} record={record} />
        <TextField {...form.field("reason")} required multiline />
        <View style={layout.wrap}>
          <AppButton
            look="caution"
            icon={Clear}
            label={t("outcome.nogo")}
            onPress={() => decide("nogo")}
            style={layout.share}
          />
          <AppButton
            look="go"
            icon={Check}
            label={t("outcome.go")}
            accessibilityHint={why}
            disabled={!!obstacle}
            onPress={() => decide("go")}
            style={layout.share}
          />
        </View>
        {why && <IconLine icon={Blocker} tone={obstacle === "unmetBlocker" && "red"} text={why} />}
      </Card>
    </View>
  );
};

export default DecisionForm;
