import { View } from "react-native";
import { Calendar, Timer } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useDevice } from "../../../hooks/useDevice";
import { useList } from "../../../hooks/useList";
import { useWords } from "../../../hooks/useWords";
import { RISKS } from "../../../rules/values";
import { startOfMinute, weeksAfter } from "../../../util/time";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import DateTimeField from "../../UI/form/DateTimeField";
import SuggestingField from "../../UI/form/SuggestingField";
import TextField from "../../UI/form/TextField";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import MoreDetails from "./MoreDetails";

// The fields of a release. `children` stand directly under its risk.
// A copy has the `sourceTime` of its original.
const ReleaseFields = ({ form, sourceTime, children }) => {
  const t = useWords();
  const { rows: used } = useList("suggestions");
  const { now } = useDevice();
  const schedule = (time) => form.set("scheduledAt", time);
  return (
    <>
      <Card style={layout.fields}>
        <TextField {...form.field("title")} required wraps />
        <SuggestingField
          {...form.field("serviceName")}
          used={used?.serviceName}
          required
          verbatim
        />
        <TextField {...form.field("version")} hint={t("form.versionHint")} verbatim />
        <View>
          <DateTimeField {...form.field("scheduledAt")} />
          <PillRow>
            <Pill
              icon={Timer}
              label={t("form.now")}
              onPress={() => schedule(startOfMinute(now()))}
            />
            {sourceTime && (
              <Pill
                icon={Calendar}
                label={t("form.weekLater")}
                onPress={() => schedule(weeksAfter(sourceTime, now()))}
              />
            )}
          </PillRow>
        </View>
        <ChoiceField {...form.field("risk")} of="risk" options={RISKS} />
        {children}
      </Card>
      <Card style={layout.fields}>
        <SuggestingField {...form.field("owner")} used={used?.owner} />
        <TextField {...form.field("impactScope")} multiline />
        <TextField {...form.field("rollbackCriteria")} hint={t("form.criteriaHint")} multiline />
        <TextField {...form.field("notes")} multiline />
      </Card>
      <MoreDetails form={form} />
    </>
  );
};

export default ReleaseFields;
