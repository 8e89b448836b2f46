import { StyleSheet } from "react-native";
import { ChevronRight } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space, tones } from "../../../constants/tokens";
import ActionArea from "../../UI/ActionArea";
import AppText from "../../UI/AppText";
import ShowMore from "../../UI/ShowMore";
import Card from "../../UI/Card";
import Icon from "../../UI/Icon";
import Section from "../../UI/Section";

// A titled list of open items, each of which leads to its place in the checklist.
const ItemLinks = ({ title, icon, tone, items, onShowItem }) => {
  if (items.length === 0) return null;
  const link = (item) => (
    <ActionArea key={item.id} onPress={() => onShowItem(item.id)} style={[layout.row, styles.link]}>
      <Icon icon={icon} color={tones[tone].ink} />
      <AppText style={layout.fill}>{item.title}</AppText>
      <Icon icon={ChevronRight} />
    </ActionArea>
  );
  return (
    <Section title={title} aside={items.length}>
      <Card style={styles.card}>
        <ShowMore rows={items}>{(rows) => rows.map(link)}</ShowMore>
      </Card>
    </Section>
  );
};

export default ItemLinks;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  link: { gap: space.md, paddingVertical: space.sm },
});
