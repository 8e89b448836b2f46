import { memo } from "react";
import { ChevronRight } from "../../constants/icons";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import CardSlice from "../UI/CardSlice";
import Tappable from "../UI/Tappable";
import TickBox from "../UI/TickBox";
import { CHECKED, spokenName } from "./itemState";
import ItemText from "./ItemText";
import RowButton from "./RowButton";
import { rowBody } from "./rowStyles";

// One item of a release or a template. With `onShow`, its button leads to it in the checklist.
// `name` replaces its title away from the list.
const ItemRow = ({ item, name, depth = 0, opens, closes, today, children, ...on }) => {
  const t = useWords();
  const { report } = useFeedback();
  const { onPress, onMenu, onShow } = on;
  const title = name ?? item.title;
  const checked = CHECKED[item.status];
  const hasSheet = !!(onPress || item.description || item.note);
  return (
    <CardSlice opens={opens} closes={closes}>
      <Tappable
        role={item.status ? "checkbox" : "button"}
        aria-checked={checked}
        aria-label={spokenName(t, item, title)}
        accessibilityHint={item.note ?? undefined}
        disabled={!onPress}
        onPress={() => report(() => onPress(item))}
        onLongPress={() => report(() => onMenu(item))}
        style={rowBody[depth]}
      >
        {item.status && <TickBox checked={checked} />}
        <ItemText item={item} name={name} today={today} />
      </Tappable>
      {onShow ? (
        <RowButton
          label={t("item.show", { subject: title })}
          onPress={() => onShow(item.id)}
          icon={ChevronRight}
        />
      ) : (
        hasSheet && (
          <RowButton
            label={t("common.actionsFor", { subject: title })}
            onPress={() => onMenu(item)}
          />
        )
      )}
      {children}
    </CardSlice>
  );
};

export default memo(ItemRow);
