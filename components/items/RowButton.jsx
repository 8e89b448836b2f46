import { StyleSheet } from "react-native";
import { More } from "../../constants/icons";
import { space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import Icon from "../UI/Icon";
import Tappable from "../UI/Tappable";

// Opens the sheet of a row. A `mark` tells of more to read there.
const RowButton = ({ subject, mark, onPress }) => {
  const t = useWords();
  return (
    <Tappable
      aria-label={t("common.actionsFor", { subject })}
      onPress={onPress}
      style={styles.button}
    >
      {mark && <Icon icon={mark} size={14} />}
      <Icon icon={More} />
    </Tappable>
  );
};

export default RowButton;

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingRight: space.md,
  },
});
