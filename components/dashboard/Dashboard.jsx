import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { CheckCircle } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useList } from "../../hooks/useList";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { attentionOf } from "../../rules/attention";
import { cardOf } from "../../rules/cards";
import { filterCleared } from "../../store/filter";
import ReleaseCard from "../releases/ReleaseCard";
import { newReleaseAction } from "../releases/routes";
import AppButton from "../UI/AppButton";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import RowList from "../UI/page/RowList";
import TabScreen from "../UI/page/TabScreen";
import Section from "../UI/Section";
import AttentionReasons from "./AttentionReasons";

const CARD_HEIGHT = 180;
const keyOf = ({ card }) => card.release.id;

// The releases that need attention, most urgent group first.
const Dashboard = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const now = useNow();

  const { rows: outlines, failed, retry } = useList("active");
  const { groups, otherCount } = attentionOf((outlines ?? []).map((one) => cardOf(one, now)));
  const rows = groups.flatMap(({ group, cards }) =>
    cards.map((card, index) => ({ card, opens: index === 0 && group, count: cards.length })),
  );

  const renderRow = ({ card, opens, count }) => {
    const view = <ReleaseCard card={card} footer={<AttentionReasons reasons={card.reasons} />} />;
    if (!opens) return view;
    return (
      <Section
        title={t(`dashboard.group.${opens}`)}
        aside={count}
        style={opens !== groups[0]?.group && styles.laterGroup}
      >
        {view}
      </Section>
    );
  };
  const showAll = () => {
    dispatch(filterCleared());
    router.navigate("/releases");
  };
  const others = otherCount > 0 && (
    <AppButton
      look="plain"
      label={t(rows.length > 0 ? "dashboard.others" : "dashboard.open", { count: otherCount })}
      onPress={showAll}
    />
  );
  return (
    <TabScreen title={t("dashboard.title")}>
      {!outlines || failed ? (
        <LoadingOrFailed failed={failed} retry={retry} />
      ) : (
        <RowList
          rows={rows}
          keyOf={keyOf}
          renderRow={renderRow}
          rowHeight={CARD_HEIGHT}
          ListEmptyComponent={
            <EmptyState
              icon={CheckCircle}
              title={t("dashboard.emptyTitle")}
              text={t(otherCount > 0 ? "dashboard.emptyText" : "dashboard.firstText")}
              action={newReleaseAction(t)}
            />
          }
          ListFooterComponent={others}
          contentContainerStyle={layout.cardList}
        />
      )}
      {rows.length > 0 && <FloatingButton {...newReleaseAction(t)} />}
    </TabScreen>
  );
};

export default Dashboard;

const styles = StyleSheet.create({ laterGroup: { paddingTop: space.sm } });
