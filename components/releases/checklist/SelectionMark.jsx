import { Circle, MinusCircle } from "../../../constants/icons";
import { colors } from "../../../constants/tokens";
import Icon from "../../UI/Icon";

const MARKS = {
  true: { icon: Circle, color: colors.primary, fill: colors.primary },
  mixed: { icon: MinusCircle, color: colors.primary },
  false: { icon: Circle, color: colors.border },
};

// Shows what is selected: a disc, since a tick would read as done.
const SelectionMark = ({ checked }) => <Icon size={22} {...MARKS[checked]} />;

export default SelectionMark;
