import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Paste, Plus } from "../../constants/icons";
import { layout } from "../../constants/layout";
import AppButton from "../UI/AppButton";

// The two ways to add to a checklist, given the routes of their forms.
const AddItemButtons = ({ addRoute, pasteRoute }) => {
  const { t } = useTranslation();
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
