import { FlatList, useWindowDimensions } from "react-native";

const BARS_HEIGHT = 130;

// A FlatList that draws one screen of rows at first, and `atLeast` so many.
// `above` is the height of what stands over them.
const RowList = ({
  rows,
  keyOf,
  renderRow,
  header,
  rowHeight,
  above = 0,
  atLeast = 0,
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
      initialNumToRender={Math.max(screenful, atLeast)}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      {...list}
    />
  );
};

export default RowList;
