import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Paste, Plus } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import AppButton from "../UI/AppButton";

// The two ways to add to a checklist, given the routes of their forms.
const AddItemButtons = ({ addRoute, pasteRoute }) => {
  const t = useWords();
  const button = (icon, label, route) => (
    <AppButton
      look="outlined"
      icon={icon}
      label={label}
      onPress={() => router.push(route)}
      style={styles.button}
    />
  );
  return (
    <View style={layout.wrap}>
      {button(Plus, t("item.add"), addRoute)}
      {button(Paste, t("paste.title"), pasteRoute)}
    </View>
  );
};

export default AddItemButtons;

// Narrow enough for both to share a line on a small phone.
const styles = StyleSheet.create({ button: { flexGrow: 1, gap: 6, paddingHorizontal: space.sm } });
