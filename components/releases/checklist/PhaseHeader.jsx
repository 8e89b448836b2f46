import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { space, tones } from "../../../constants/tokens";
import { progressOf } from "../../../rules/checklist";
import AppText from "../../UI/AppText";
import ProgressBar from "../../UI/ProgressBar";
import Section from "../../UI/Section";

// The title and the progress of one phase.
const PhaseHeader = ({ phase, selectItems }) => {
  const { t } = useTranslation();
  const { settled, total } = useSelector(
    (state) => progressOf(selectItems(state) ?? [], phase),
    shallowEqual,
  );
  const title = t(`phase.${phase}`);
  return (
    <View style={styles.header}>
      {total === 0 ? (
        <Section title={title}>
          <AppText variant="secondary" muted>
            {t(`item.empty.${phase}`)}
          </AppText>
        </Section>
      ) : (
        <Section title={title} aside={t("item.progress", { settled, total })}>
          <ProgressBar
            label={title}
            value={settled}
            max={total}
            color={settled === total ? tones.green.ink : undefined}
          />
        </Section>
      )}
    </View>
  );
};

export default PhaseHeader;

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.md } });
