import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useAsk } from "../../hooks/useAsk";
import { movedTo } from "../../rules/checklist";
import { readInput, templateItemInput } from "../../rules/inputs";
import { Refusal } from "../../rules/refusals";
import { withoutRow, withRow } from "../../rules/rows";
import { makeId } from "../../store";
import { draftEdited } from "../../store/drafts";
import ItemForm from "../items/ItemForm";
import DangerDialog from "../UI/overlay/DangerDialog";

// The checklist actions of the template editor, which change its draft until Save.
export const useDraftItems = (key, initial) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const store = useStore();

  return useMemo(() => {
    const selectItems = (state) => state.drafts[key]?.items ?? initial.items;
    const change = (next) =>
      store.dispatch(
        draftEdited({ key, field: "items", value: next(selectItems(store.getState())) }),
      );
    const row = (fields, id = store.dispatch(makeId())) => ({
      id,
      ...readInput(templateItemInput, fields),
    });

    const edit = (item) =>
      ask(ItemForm, {
        item,
        fixedPhase: store.getState().drafts[key]?.phase ?? initial.phase,
        onSave: (fields) => change((items) => withRow(items, row(fields, item.id))),
      });
    const remove = async ({ id, title }) => {
      const confirmed = await ask(DangerDialog, {
        title: t("question.deleteItem.title"),
        text: title,
        confirmLabel: t("question.deleteItem.confirm"),
      });
      if (confirmed) change((items) => withoutRow(items, id));
    };
    const append = (inputs) => {
      if (inputs.length === 0) throw new Refusal("nothingToPaste");
      return change((items) => [...items, ...inputs.map((fields) => row(fields))]);
    };
    const move = (id, index) => change((items) => movedTo(items, id, index));
    return { selectItems, append, actions: { press: edit, edit, move, remove } };
  }, [ask, initial, key, store, t]);
};
