import { Circle, DotCircle, MinusCircle } from "../../../constants/icons";
import { colors } from "../../../constants/tokens";
import Icon from "../../UI/Icon";

const MARKS = { true: DotCircle, false: Circle, mixed: MinusCircle };
const CHOSEN = { color: colors.primary, fill: colors.primaryTint, strokeWidth: 3.5 };

// Shows what is selected: a dot in a ring, since a tick would read as done.
const SelectionMark = ({ checked }) => (
  <Icon icon={MARKS[checked]} size={22} color={colors.border} {...(checked && CHOSEN)} />
);

export default SelectionMark;
