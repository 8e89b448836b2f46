import { StyleSheet, View } from "react-native";
import { ListChecks } from "../../../constants/icons";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import EmptyState from "../../UI/page/EmptyState";

// Tells a newcomer what a blocking item does.
const EmptyChecklist = () => {
  const t = useWords();
  return (
    <View style={styles.room}>
      <EmptyState icon={ListChecks} title={t("item.emptyTitle")} text={t("item.emptyText")} />
    </View>
  );
};

export default EmptyChecklist;

const styles = StyleSheet.create({ room: { paddingBottom: space.sm } });
