import { createContext, useContext } from "react";

export const AskContext = createContext(null);

// ask(Overlay, props) shows an overlay, and resolves to what it passes to its `close` prop.
export const useAsk = () => useContext(AskContext);
