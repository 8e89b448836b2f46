import { useIsFocused } from "expo-router";
import { useState } from "react";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE } from "../../../constants/tokens";
import { useBackButton } from "../../../hooks/useBackButton";
import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { itemsOfPhase, progressOf } from "../../../rules/checklist";
import { PHASES } from "../../../rules/values";
import { localDayOf } from "../../../util/time";
import { keyedSections, slicesById } from "../../items/slices";
import SortableList from "../../items/SortableList";
import AppButton from "../../UI/AppButton";
import AppText from "../../UI/AppText";
import Footer from "../../UI/page/Footer";
import { useReleaseAction } from "../useReleaseAction";
import PhaseHeader from "./PhaseHeader";
import SelectableHeader from "./SelectableHeader";
import SelectableRow from "./SelectableRow";
import { useSelectionMenu } from "./useSelectionMenu";

// The checklist with drag handles and selection boxes in place of its ticks.
const Organizer = ({ record, now, onDone }) => {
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

  const sections = PHASES.flatMap((phase) =>
    keyedSections(itemsOfPhase(items, phase), phase).map((section, index) => ({
      ...section,
      label: section.label ?? t("item.noSection"),
      opensPhase: index === 0 && phase,
    })),
  );
  const slices = slicesById(sections);
  const withHeader = ({ key, label, opensPhase, items: own }) => {
    const ids = own.map(({ id }) => id);
    const header = (
      <>
        {opensPhase && (
          <PhaseHeader phase={opensPhase} {...progressOf(itemsOfPhase(items, opensPhase))} />
        )}
        <SelectableHeader label={label} ids={ids} chosen={chosen} onSelect={select} />
      </>
    );
    return { key, ids, header };
  };
  const today = localDayOf(now);
  const renderRow = (id, handle) =>
    slices.has(id) && (
      <SelectableRow {...slices.get(id)} today={today} selected={chosen.has(id)} onSelect={select}>
        {handle}
      </SelectableRow>
    );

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
        sections={sections.map(withHeader)}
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
