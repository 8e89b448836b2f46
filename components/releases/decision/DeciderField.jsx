import { View } from "react-native";
import { useWords } from "../../../hooks/useWords";
import { labelled } from "../../../util/wording/values";
import TextField from "../../UI/form/TextField";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";

// The decider's name, with each of the other likely people one tap away.
const DeciderField = ({ field, record: { release, decisions } }) => {
  const t = useWords();
  const lastDecider = decisions.findLast(({ decider }) => decider)?.decider;
  const people = { owner: release.owner, approver: release.approver, lastDecider };
  const names = Object.values(people);
  const offers = Object.entries(people).filter(
    ([, name], index) => name && name !== field.value && names.indexOf(name) === index,
  );
  return (
    <View>
      <TextField {...field} />
      <PillRow>
        {offers.map(([role, name]) => (
          <Pill key={role} label={labelled(t, role, name)} onPress={() => field.onChange(name)} />
        ))}
      </PillRow>
    </View>
  );
};

export default DeciderField;
