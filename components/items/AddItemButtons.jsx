import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Paste, Plus } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useAsk } from "../../hooks/useAsk";
import AppButton from "../UI/AppButton";
import ItemForm from "./ItemForm";
import PasteForm from "./paste/PasteForm";

// The two ways to add to a checklist.
const AddItemButtons = ({ fixedPhase, onAdd, onPaste }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const button = (icon, label, Form, onSave) => (
    <AppButton
      look="outlined"
      icon={icon}
      label={label}
      onPress={() => ask(Form, { fixedPhase, onSave })}
      style={layout.share}
    />
  );
  return (
    <View style={layout.wrap}>
      {button(Plus, t("item.add"), ItemForm, onAdd)}
      {button(Paste, t("paste.title"), PasteForm, onPaste)}
    </View>
  );
};

export default AddItemButtons;
