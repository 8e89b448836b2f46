import { createContext, useContext } from "react";

export const WordsContext = createContext(null);

// i18next's `t` for the current language.
export const useWords = () => useContext(WordsContext);
