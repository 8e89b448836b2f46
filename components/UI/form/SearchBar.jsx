import { StyleSheet, TextInput, View } from "react-native";
import { Clear, Search } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, shadow, space, TAP_TARGET, type } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import Icon from "../Icon";
import IconAction from "../IconAction";

// The pill search bar.
const SearchBar = ({ value, onChange, placeholder }) => {
  const t = useWords();
  return (
    <View style={[layout.row, styles.pill]}>
      <Icon icon={Search} />
      <TextInput
        aria-label={t("common.search")}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconAction icon={Clear} label={t("common.clear")} onPress={() => onChange("")} />
      )}
    </View>
  );
};

export default SearchBar;

const styles = StyleSheet.create({
  pill: {
    paddingLeft: space.lg,
    borderRadius: TAP_TARGET / 2,
    backgroundColor: colors.card,
    ...shadow,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_TARGET,
    color: colors.text,
    fontSize: type.body.fontSize,
    outlineWidth: 0,
  },
});
