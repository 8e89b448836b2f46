import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Sort } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useList } from "../../../hooks/useList";
import { isSameDay } from "../../../util/time";
import AppText from "../../UI/AppText";
import LoadingOrFailed from "../../UI/page/LoadingOrFailed";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import EventRow from "./EventRow";

// The release's events, grouped by day and read a page at a time.
const TimelineSegment = ({ releaseId, decisions }) => {
  const { t } = useTranslation();
  const [oldestFirst, setOldestFirst] = useState(false);
  const query = useMemo(() => ({ releaseId, oldestFirst }), [releaseId, oldestFirst]);
  const { rows, loadMore, ...load } = useList("events", query);

  const renderEvent = ({ item, index }) => (
    <EventRow
      event={item}
      opensDay={index === 0 || !isSameDay(item.at, rows[index - 1].at)}
      decision={decisions.find(({ id }) => id === item.detail?.decisionId)}
    />
  );
  const order = (
    <PillRow>
      <Pill
        icon={Sort}
        label={t(oldestFirst ? "timeline.oldestFirst" : "timeline.newestFirst")}
        onPress={() => setOldestFirst(!oldestFirst)}
      />
    </PillRow>
  );
  return (
    <View style={layout.fill}>
      {!rows || load.failed ? (
        <LoadingOrFailed {...load} />
      ) : (
        <FlatList
          data={rows}
          renderItem={renderEvent}
          ListHeaderComponent={order}
          ListEmptyComponent={<AppText muted>{t("timeline.empty")}</AppText>}
          onEndReached={loadMore}
          windowSize={9}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
};

export default TimelineSegment;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 48 },
});
