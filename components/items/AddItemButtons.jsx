import { router } from "expo-router";
import { View } from "react-native";
import { Paste, Plus } from "../../constants/icons";
import { layout } from "../../constants/layout";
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
      style={layout.share}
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
