import { useState } from "react";
import { View } from "react-native";
import { Sort } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { usePagedList } from "../../../hooks/useList";
import { useWords } from "../../../hooks/useWords";
import { shownOutcome } from "../../../rules/stages";
import { blockerNames } from "../../../rules/timeline";
import AppText from "../../UI/AppText";
import LoadingOrFailed from "../../UI/page/LoadingOrFailed";
import RowList from "../../UI/page/RowList";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import ReleaseSummary from "../ReleaseSummary";
import EventRow from "./EventRow";

const [EVENT_HEIGHT, ABOVE_EVENTS] = [78, 230];
const keyOf = ({ event }) => event.id;

const withPrevious = (event, index, events) => ({ event, previousAt: events[index - 1]?.at });

// The release's events, grouped by day and read a page at a time.
const TimelineSegment = ({ record, now, paused }) => {
  const t = useWords();
  const [oldestFirst, setOldestFirst] = useState(false);
  const [keyOnly, setKeyOnly] = useState(false);

  const keySubjects = keyOnly ? blockerNames(record) : null;
  const query = { releaseId: record.release.id, oldestFirst, keySubjects };
  const { rows, loadMore, ...load } = usePagedList("events", query, paused);
  const outcome = shownOutcome(record);

  const header = (
    <View>
      <ReleaseSummary record={record} now={now} />
      <PillRow>
        <Pill
          role="switch"
          label={t("timeline.keyEvents")}
          selected={keyOnly}
          onPress={() => setKeyOnly(!keyOnly)}
        />
        <Pill
          icon={Sort}
          label={t(oldestFirst ? "timeline.oldestFirst" : "timeline.newestFirst")}
          onPress={() => setOldestFirst(!oldestFirst)}
        />
      </PillRow>
    </View>
  );
  const loaded = !!rows && !load.failed;
  return (
    <RowList
      rows={loaded ? rows.map(withPrevious) : []}
      keyOf={keyOf}
      renderRow={(row) => <EventRow {...row} outcome={outcome} />}
      rowHeight={EVENT_HEIGHT}
      above={ABOVE_EVENTS}
      header={header}
      ListEmptyComponent={
        loaded ? <AppText muted>{t("timeline.empty")}</AppText> : <LoadingOrFailed {...load} />
      }
      onEndReached={paused ? undefined : loadMore}
      contentContainerStyle={layout.segment}
    />
  );
};

export default TimelineSegment;
