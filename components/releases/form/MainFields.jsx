import { View } from "react-native";
import { Calendar } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useList } from "../../../hooks/useList";
import { useWords } from "../../../hooks/useWords";
import { RISKS } from "../../../rules/values";
import { oneWeekAfter } from "../../../util/time";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import DateTimeField from "../../UI/form/DateTimeField";
import SuggestingField from "../../UI/form/SuggestingField";
import TextField from "../../UI/form/TextField";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";

// The fields that most releases fill. `children` stand between the required ones and the rest.
// A copy has the `sourceTime` of its original.
const MainFields = ({ form, sourceTime, children }) => {
  const t = useWords();
  const { rows: used } = useList("suggestions");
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
          {sourceTime && (
            <PillRow>
              <Pill
                icon={Calendar}
                label={t("form.weekLater")}
                onPress={() => form.set("scheduledAt", oneWeekAfter(sourceTime))}
              />
            </PillRow>
          )}
        </View>
        <ChoiceField {...form.field("risk")} of="risk" options={RISKS} />
      </Card>
      {children}
      <Card style={layout.fields}>
        <SuggestingField {...form.field("owner")} used={used?.owner} />
        <TextField {...form.field("impactScope")} multiline />
        <TextField {...form.field("rollbackCriteria")} hint={t("form.criteriaHint")} multiline />
        <TextField {...form.field("notes")} multiline />
      </Card>
    </>
  );
};

export default MainFields;
