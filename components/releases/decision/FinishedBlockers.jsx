import { useState } from "react";
import { View } from "react-native";
import { useWords } from "../../../hooks/useWords";
import Disclosure from "../../UI/Disclosure";
import ItemCard from "./ItemCard";

// The proof behind a Go: the blockers that are done, with their times and notes.
const FinishedBlockers = ({ items, ...card }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <View>
      <Disclosure label={t("decision.finished")} open={open} onToggle={() => setOpen(!open)} />
      {open && <ItemCard items={items} atFirst={20} {...card} />}
    </View>
  );
};

export default FinishedBlockers;
