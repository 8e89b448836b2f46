import { StyleSheet } from "react-native";
import { useWords } from "../../hooks/useWords";
import AppText from "../UI/AppText";
import { evidenceOf } from "./itemState";

// What stands under an item's title: the description of a `step`, and its note, `whole` or cut short.
const ItemDetails = ({ item, today, step, whole }) => {
  const t = useWords();
  return (
    <>
      {step && item.description && (
        <AppText variant="secondary" muted={item.status === "done"} style={styles.steps}>
          {item.description}
        </AppText>
      )}
      {item.note && (
        <AppText variant="caption" muted numberOfLines={whole ? undefined : 3}>
          {evidenceOf(t, item, today)}
        </AppText>
      )}
    </>
  );
};

export default ItemDetails;

// Without the spacing, the two hyphens of an option read as one dash.
const styles = StyleSheet.create({ steps: { letterSpacing: 0.5 } });
