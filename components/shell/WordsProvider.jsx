import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { WordsContext } from "../../hooks/useWords";

const keepingPlainStrings = (t) => {
  const plain = weakMapMemoize(t);
  return (key, values) => (values ? t(key, values) : plain(key));
};

// Follows the language once for all views. A subscription in each took a tenth of a screen's drawing.
const WordsProvider = ({ i18n, children }) => {
  const { t } = useTranslation(undefined, { i18n });
  const words = useMemo(() => keepingPlainStrings(t), [t]);
  return <WordsContext value={words}>{children}</WordsContext>;
};

export default WordsProvider;
