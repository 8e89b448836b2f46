import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { briefTime } from "../../util/time";
import { dotted, releaseFacts } from "../../util/wording/values";
import Disclosure from "../UI/Disclosure";
import FactList from "../UI/FactList";

// One line until it is opened, and then every filled field, whole.
const DetailsFold = ({ release, today }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const time = briefTime(t, release.scheduledAt, today, "today");
  return (
    <>
      <Disclosure
        label={t("release.details")}
        preview={dotted(time, release.owner)}
        open={open}
        onToggle={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.facts}>
          <FactList facts={releaseFacts(t, release)} />
        </View>
      )}
    </>
  );
};

export default DetailsFold;

const styles = StyleSheet.create({ facts: { paddingBottom: space.lg } });
