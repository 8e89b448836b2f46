import { FlatList, useWindowDimensions } from "react-native";

const BARS_HEIGHT = 130;

// A FlatList that draws one screen of rows at first. `above` is the height of what stands over them.
const RowList = ({
  rows,
  keyOf,
  renderRow,
  header,
  rowHeight,
  above = 0,
  extraRows = 0,
  ...list
}) => {
  const { height } = useWindowDimensions();
  const screenful = Math.max(3, Math.ceil((height - BARS_HEIGHT - above) / rowHeight));
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      strictMode
      initialNumToRender={screenful + extraRows}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      {...list}
    />
  );
};

export default RowList;
