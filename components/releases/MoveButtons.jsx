import { View } from "react-native";
import { layout } from "../../constants/layout";
import AppButton from "../UI/AppButton";

// Buttons for those of useReleaseMoves' moves that are open.
const MoveButtons = ({ moves, look = "outlined" }) => {
  const open = moves.filter(Boolean);
  if (open.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {open.map(({ icon, label, run }) => (
        <AppButton
          key={label}
          look={look}
          icon={icon}
          label={label}
          onPress={run}
          style={layout.share}
        />
      ))}
    </View>
  );
};

export default MoveButtons;
