import { useEffect } from "react";

const PAGES = [
  () => require("../releases/ReleaseDetail"),
  () => require("../releases/form/ReleaseForm"),
  () => require("../items/ItemForm"),
  () => require("../items/paste/PasteForm"),
];

// The router runs a page's code at the tap that first opens it. Once the first screen is `shown`,
// this runs it ahead, a page at a time so that a tap gets in between.
export const usePreloadedPages = (shown) => {
  useEffect(() => {
    let timer;
    const load = ([page, ...rest]) => {
      page();
      if (rest.length > 0) timer = setTimeout(load, 0, rest);
    };
    if (shown) timer = setTimeout(load, 0, PAGES);
    return () => clearTimeout(timer);
  }, [shown]);
};
