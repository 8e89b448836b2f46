import { memo } from "react";
import { StyleSheet, View } from "react-native";
import * as icons from "../../../constants/icons";
import { fillOf, layout } from "../../../constants/layout";
import { colors, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { detailOf } from "../../../rules/timeline";
import { formatTime } from "../../../util/time";
import { eventHeadline } from "../../../util/wording/events";
import AppText from "../../UI/AppText";
import Icon from "../../UI/Icon";
import EventDetail from "./EventDetail";

// By the event's kind where that stands out, and otherwise by its type.
const LOOKS = {
  go: [icons.Check, "blue"],
  nogo: [icons.Clear, "red"],
  blockerRemoved: [icons.Blocker, "orange"],
  created: [icons.Plus, "blue"],
  edited: [icons.Pencil, "grey"],
  stageChanged: [icons.ArrowRight, "blue"],
  itemChanged: [icons.ListChecks, "grey"],
  decision: [icons.Scale, "orange"],
  checkpoint: [icons.Timer, "plum"],
  reading: [icons.Activity, "plum"],
  rollback: [icons.Rollback, "red"],
  completed: [icons.Flag, "blue"],
};

// One event on the timeline's rail, under its day's heading if it is that day's first.
const EventRow = ({ event, previousAt, outcome }) => {
  const t = useWords();
  const { at, releaseId } = event;
  const day = formatTime(t, at, "day");
  const opensDay = !previousAt || day !== formatTime(t, previousAt, "day");
  const detail = detailOf(event);
  const [icon, tone] = LOOKS[detail?.kind] ?? LOOKS[event.type];
  return (
    <View>
      {opensDay && (
        <AppText variant="title" role="heading" aria-level={2} style={styles.day}>
          {day}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.disc, fillOf(tones[tone].fill)]}>
            <Icon icon={icon} size={16} color={tones[tone].ink} />
          </View>
          <View style={styles.line} />
        </View>
        <View style={[layout.fill, styles.text]}>
          <AppText variant="caption" muted>
            {formatTime(t, at, "clock")}
          </AppText>
          <AppText style={styles.headline}>
            {detail ? eventHeadline(t, detail) : event.summary}
          </AppText>
          {detail && <EventDetail detail={detail} releaseId={releaseId} outcome={outcome} />}
        </View>
      </View>
    </View>
  );
};

export default memo(EventRow);

const styles = StyleSheet.create({
  day: { paddingTop: space.sm, paddingBottom: space.md },
  row: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  disc: { padding: space.sm, borderRadius: 16 },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { gap: 2, paddingBottom: space.lg },
  headline: { fontWeight: "600" },
});
