import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { WordsContext } from "../../hooks/useWords";
import { keepingPlainStrings } from "../../locales";

// Follows the language once for all views. A subscription in each took a tenth of a screen's drawing.
const WordsProvider = ({ i18n, children }) => {
  const { t } = useTranslation(undefined, { i18n });
  const words = useMemo(() => keepingPlainStrings(t), [t]);
  return <WordsContext value={words}>{children}</WordsContext>;
};

export default WordsProvider;
