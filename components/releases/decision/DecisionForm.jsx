import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { Keyboard, View } from "react-native";
import { Blocker, Check, Clear } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import { goObstacle } from "../../../rules/stages";
import { draftKey } from "../../../store/drafts";
import AppButton from "../../UI/AppButton";
import Card from "../../UI/Card";
import RestoredNotice from "../../UI/form/RestoredNotice";
import TextField from "../../UI/form/TextField";
import IconLine from "../../UI/IconLine";
import { useReleaseAction } from "../useReleaseAction";
import DeciderField from "./DeciderField";

// Brings the end of `view` to the foot of `scroller`, which keeps in sight all that fits above it.
const scrollToEndOf = (view, scroller) =>
  scroller.measure((left, top, across, visible) =>
    view.measureLayout(scroller.getInnerViewRef(), (x, y, width, height) =>
      scroller.scrollTo({ y: Math.max(0, y + height + space.sm - visible), animated: false }),
    ),
  );

// Who decides and why, with Go and No-Go. Each new `request` puts the caret in the reason.
const DecisionForm = ({ record, scroll, request }) => {
  const t = useWords();
  const { announce } = useFeedback();
  const { id, owner, approver } = record.release;
  const view = useRef(null);
  const perform = useReleaseAction(id);
  const initial = useMemo(() => ({ decider: owner }), [owner]);
  const form = useForm(initial, draftKey("release", id, "decision"));
  const obstacle = goObstacle(record);
  const why = obstacle ? t(`refusal.${obstacle}`) : undefined;

  const comeIntoReach = useEffectEvent(() => {
    scrollToEndOf(view.current, scroll.current);
    form.focus("reason");
  });
  useEffect(() => {
    if (request) comeIntoReach();
  }, [request]);

  const decide = async (verdict) => {
    if (!(await form.submit((fields) => perform({ type: "decide", verdict, fields })))) return;
    form.reset();
    Keyboard.dismiss();
    announce(`event.${verdict}`);
  };

  return (
    <View ref={view} collapsable={false}>
      <Card>
        <RestoredNotice form={form} />
        <DeciderField
          field={form.field("decider")}
          owner={owner}
          approver={approver}
          lastDecider={record.decisions.findLast(({ decider }) => decider)?.decider}
        />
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
