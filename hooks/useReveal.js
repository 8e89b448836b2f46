import { createContext, useContext } from "react";

export const RevealContext = createContext(null);

// reveal(view) scrolls the page to one of its views. It is null where nothing scrolls.
export const useReveal = () => useContext(RevealContext);
