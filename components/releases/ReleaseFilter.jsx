import { ScrollView, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { STAGES } from "../../rules/values";
import { filterChanged } from "../../store/filter";
import Pill from "../UI/Pill";
import SearchBar from "../UI/form/SearchBar";

// The search bar and the stage filter of the Releases list.
const ReleaseFilter = ({ search, stage }) => {
  const t = useWords();
  const dispatch = useDispatch();
  return (
    <View>
      <View style={styles.search}>
        <SearchBar
          value={search}
          placeholder={t("releases.searchHint")}
          onChange={(text) => dispatch(filterChanged({ search: text }))}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t("field.stage")}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stages}
      >
        {[null, ...STAGES].map((option) => (
          <Pill
            key={option}
            label={t(option ? `stage.${option}` : "releases.all")}
            selected={option === stage}
            onPress={() => dispatch(filterChanged({ stage: option }))}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default ReleaseFilter;

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  stages: { gap: space.sm, paddingHorizontal: space.lg },
});
