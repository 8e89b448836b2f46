import { memo } from "react";
import { Pressable, View } from "react-native";
import { Description } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useFeedback } from "../../hooks/useFeedback";
import { useTap } from "../../hooks/useTap";
import { useWords } from "../../hooks/useWords";
import CardSlice from "../UI/CardSlice";
import Tappable from "../UI/Tappable";
import TickBox from "../UI/TickBox";
import ItemDetails from "./ItemDetails";
import { CHECKED, spokenName } from "./itemState";
import ItemText from "./ItemText";
import RowButton from "./RowButton";
import { rowBody, rowDetails } from "./rowStyles";

// One item of a release or a template. Reading never ticks: its note and description open its sheet.
// `name` replaces its title away from its parent. A `step` of a deploy shows its description.
const ItemRow = ({
  item,
  name,
  depth = 0,
  opens,
  closes,
  today,
  step,
  onPress,
  onMenu,
  children,
}) => {
  const t = useWords();
  const { report } = useFeedback();
  const openSheet = useTap(() => onMenu(item));
  const title = name ?? item.title;
  const checked = CHECKED[item.status];
  return (
    <CardSlice opens={opens} closes={closes}>
      <View style={layout.fill}>
        <Tappable
          role={item.status ? "checkbox" : "button"}
          aria-checked={checked}
          aria-label={spokenName(t, item, title)}
          disabled={!onPress}
          onPress={() => report(() => onPress(item))}
          onLongPress={openSheet}
          style={rowBody[depth]}
        >
          {item.status && <TickBox checked={checked} />}
          <ItemText item={item} name={name} today={today} step={step} />
        </Tappable>
        {!!(item.note || (step && item.description)) && (
          // Screen readers and keyboards reach the same sheet by the row's button.
          <Pressable accessible={false} tabIndex={-1} onPress={openSheet} style={rowDetails[depth]}>
            <ItemDetails item={item} today={today} step={step} />
          </Pressable>
        )}
      </View>
      {!!(onPress || item.description || item.note) && (
        <RowButton
          subject={title}
          mark={item.description && !step && Description}
          onPress={openSheet}
        />
      )}
      {children}
    </CardSlice>
  );
};

export default memo(ItemRow);
