import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { CheckCircle } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useList } from "../../hooks/useList";
import { useNow } from "../../hooks/useNow";
import { attentionGroups } from "../../rules/attention";
import { newReleaseAction } from "../releases/newRelease";
import ReleaseCard from "../releases/ReleaseCard";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import Section from "../UI/Section";
import TabScreen from "../UI/page/TabScreen";
import AttentionReasons from "./AttentionReasons";

const keyOf = ({ record }) => record.release.id;
const renderCard = ({ item: { record, reasons } }) => (
  <ReleaseCard record={record}>
    <AttentionReasons reasons={reasons} />
  </ReleaseCard>
);

// The releases that need attention, most urgent group first.
const Dashboard = () => {
  const { t } = useTranslation();
  const now = useNow();
  const { rows, failed, retry } = useList("active");
  const sections = attentionGroups(rows ?? [], now).map(({ group, entries }) => ({
    key: group,
    data: entries,
  }));

  const renderHeading = ({ section }) => (
    <View style={section.key !== sections[0].key && styles.laterHeading}>
      <Section title={t(`dashboard.group.${section.key}`)} aside={section.data.length} />
    </View>
  );
  return (
    <TabScreen title={t("dashboard.title")}>
      {!rows || failed ? (
        <LoadingOrFailed failed={failed} retry={retry} />
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={keyOf}
          renderItem={renderCard}
          renderSectionHeader={renderHeading}
          stickySectionHeadersEnabled={false}
          ListEmptyComponent={
            <EmptyState
              icon={CheckCircle}
              title={t("dashboard.emptyTitle")}
              text={t("dashboard.emptyText")}
              action={newReleaseAction(t)}
            />
          }
          contentContainerStyle={layout.cardList}
        />
      )}
      {sections.length > 0 && <FloatingButton {...newReleaseAction(t)} />}
    </TabScreen>
  );
};

export default Dashboard;

const styles = StyleSheet.create({ laterHeading: { paddingTop: space.xs } });
