import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useList } from "../../../hooks/useList";
import { RISKS } from "../../../rules/values";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import DateTimeField from "../../UI/form/DateTimeField";
import TextField from "../../UI/form/TextField";
import SuggestingField from "./SuggestingField";

// The fields that most releases fill. `children` stand between the required ones and the rest.
const MainFields = ({ form, children }) => {
  const { t } = useTranslation();
  const { rows: used } = useList("suggestions");
  return (
    <>
      <Card style={layout.fields}>
        <TextField {...form.field("title")} required />
        <SuggestingField
          {...form.field("serviceName")}
          used={used?.serviceName}
          required
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DateTimeField {...form.field("scheduledAt")} />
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
