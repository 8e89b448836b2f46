import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { layout } from "../../../constants/layout";
import { useForm } from "../../../hooks/useForm";
import { PHASES } from "../../../rules/values";
import { faultText } from "../../../util/faultText";
import { markedItems, previewOfPaste } from "../../../util/paste/preview";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import FormPage from "../../UI/form/FormPage";
import Section from "../../UI/Section";
import TextField from "../../UI/form/TextField";
import PasteRow from "./PasteRow";

// Turns pasted text into items, with a live preview in which rows are dropped or made blockers.
const PasteForm = ({ phase, fixedPhase, draft, onSave, parent }) => {
  const { t } = useTranslation();
  const form = useForm({ text: "", phase }, draft);
  const [marks, setMarks] = useState({});
  const text = useDeferredValue(form.values.text);
  const { rows, refusal } = useMemo(() => previewOfPaste(text), [text]);

  const mark = useCallback(
    (key, change) => setMarks((all) => ({ ...all, [key]: { ...all[key], ...change } })),
    [],
  );
  const save = (values) => {
    // The preview may be a keystroke behind.
    const current = previewOfPaste(values.text);
    if (current.refusal) throw current.refusal;
    return onSave(markedItems(current.rows, marks, values.phase));
  };

  const header = (
    <View style={layout.fields}>
      <Card style={layout.fields}>
        <TextField
          {...form.field("text")}

          hint={t("paste.hint")}
          error={text && refusal ? faultText(t, refusal) : undefined}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!fixedPhase && <ChoiceField {...form.field("phase")} of="phase" options={PHASES} />}
      </Card>
      {rows.length > 0 && (
        <Section
          title={t("paste.preview")}
          aside={t("common.items", { count: markedItems(rows, marks).length })}
        />
      )}
    </View>
  );
  return (
    <FormPage
      ownScroll
      title={t("paste.title")}
      saveLabel={t("paste.add")}
      form={form}
      onSave={save}
      parent={parent}
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => <PasteRow row={item} mark={marks[item.key]} onMark={mark} />}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.cardList}
      />
    </FormPage>
  );
};

export default PasteForm;
