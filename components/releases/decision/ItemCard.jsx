import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { itemName } from "../../../rules/sections";
import { localDayOf } from "../../../util/time";
import ItemRow from "../../items/ItemRow";
import ShowMore from "../../UI/ShowMore";
import { useItemActions } from "../checklist/useItemActions";

// Some `items` away from their list. Each can be ticked in place, and has its sheet.
const ItemCard = ({ items, atFirst, record, now, onShow }) => {
  const actions = useItemActions(record, { onShow });
  const row = (item, index, rows) => (
    <ItemRow
      key={item.id}
      item={item}
      name={itemName(record.items, item)}
      opens={index === 0}
      closes={index === rows.length - 1}
      today={localDayOf(now)}
      {...actions}
    />
  );
  return (
    <View style={styles.rows}>
      <ShowMore rows={items} atFirst={atFirst}>
        {(rows) => rows.map(row)}
      </ShowMore>
    </View>
  );
};

export default ItemCard;

const styles = StyleSheet.create({ rows: { marginBottom: -space.sm } });
