import { useWords } from "../../hooks/useWords";
import AppButton from "../UI/AppButton";

// Stands for the rows that a long list has left off its start.
const EarlierButton = ({ onPress }) => {
  const t = useWords();
  return <AppButton look="plain" label={t("item.showEarlier")} onPress={onPress} />;
};

export default EarlierButton;
