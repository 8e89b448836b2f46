import { useIsFocused } from "expo-router";
import { useState } from "react";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE } from "../../../constants/tokens";
import { useBackButton } from "../../../hooks/useBackButton";
import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { localDayOf } from "../../../util/time";
import SortableList from "../../items/SortableList";
import AppButton from "../../UI/AppButton";
import AppText from "../../UI/AppText";
import Footer from "../../UI/page/Footer";
import { useReleaseAction } from "../useReleaseAction";
import { organizerRows } from "./organizerRows";
import PhaseHeader from "./PhaseHeader";
import SelectableHeader from "./SelectableHeader";
import SelectableRow from "./SelectableRow";
import { useSelectionMenu } from "./useSelectionMenu";

// The checklist with drag handles and selection boxes in place of its ticks.
// It opens at the row `startKey`.
const Organizer = ({ record, now, startKey, onDone }) => {
  const t = useWords();
  const { report } = useFeedback();
  const { items, release } = record;
  const perform = useReleaseAction(release.id);
  const [chosen, setChosen] = useState(() => new Set());
  const selected = items.filter(({ id }) => chosen.has(id));
  const openMenu = useSelectionMenu(record, selected, () => setChosen(new Set()));
  useBackButton(onDone, useIsFocused());

  const select = (ids, on) =>
    setChosen((before) => {
      const after = new Set(before);
      ids.forEach((id) => (on ? after.add(id) : after.delete(id)));
      return after;
    });

  const today = localDayOf(now);
  const moveSection = (itemId, step) => perform({ type: "moveSection", itemId, step });
  const renderRow = ({ key, ...row }, handle) => {
    if (row.phase) return <PhaseHeader {...row} />;
    if (row.label)
      return <SelectableHeader {...row} chosen={chosen} onSelect={select} onMove={moveSection} />;
    return (
      <SelectableRow {...row} today={today} selected={chosen.has(key)} onSelect={select}>
        {handle}
      </SelectableRow>
    );
  };

  const button = { style: layout.share, textScale: BAR_TEXT_SCALE };
  const count = selected.length;
  return (
    <>
      <SortableList
        header={
          <AppText variant="secondary" muted>
            {t("organize.hint")}
          </AppText>
        }
        rows={organizerRows(items, t("item.noSection"))}
        targetKey={startKey}
        roomAbove={0}
        renderRow={renderRow}
        onMove={(itemId, index) => report(() => perform({ type: "moveItem", itemId, index }))}
      />
      <Footer>
        <AppButton look="outlined" label={t("organize.done")} onPress={onDone} {...button} />
        <AppButton
          label={count > 0 ? t("organize.change", { count }) : t("organize.none")}
          disabled={count === 0}
          onPress={openMenu}
          {...button}
        />
      </Footer>
    </>
  );
};

export default Organizer;
