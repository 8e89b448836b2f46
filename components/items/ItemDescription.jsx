import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/tokens";
import AppText from "../UI/AppText";
import Disclosure from "../UI/Disclosure";

// An item's description, which opens without ticking the item.
const ItemDescription = ({ text }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.box}>
      <Disclosure label={t("field.description")} open={open} onToggle={() => setOpen(!open)} />
      {open && (
        <AppText variant="secondary" selectable style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
};

export default ItemDescription;

const styles = StyleSheet.create({
  box: { marginHorizontal: space.md, borderTopColor: colors.divider, borderTopWidth: 1 },
  text: { paddingBottom: space.md },
});
