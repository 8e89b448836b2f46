import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";
import { Clear, Search } from "../../../constants/icons";
import { colors, shadow, TAP_TARGET } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import Icon from "../Icon";
import IconAction from "../IconAction";

// Paper's search bar in the house look. Its own clear button is too small for a thumb.
const SearchBar = ({ value, onChange, placeholder }) => {
  const t = useWords();
  const clear = <IconAction icon={Clear} label={t("common.clear")} onPress={() => onChange("")} />;
  return (
    <Searchbar
      aria-label={t("common.search")}
      accessibilityRole={undefined}
      searchAccessibilityLabel={t("common.magnifier")}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      icon={() => <Icon icon={Search} />}
      clearIcon={() => null}
      right={() => value !== "" && clear}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
};

export default SearchBar;

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, ...shadow },
  input: { minHeight: TAP_TARGET, color: colors.text },
});
