import { useMemo } from "react";
import { useSelector } from "react-redux";
import { loadRecord, selectRecord } from "../store/records";
import { useLoad } from "./useLoad";

// `record` is undefined while it loads, and null if there is none.
export const useRecord = (kind, id) => {
  const record = useSelector((state) => (id ? selectRecord(state, kind, id) : null));
  const isMissing = record === undefined;
  const read = useMemo(() => (isMissing ? loadRecord(kind, id) : null), [isMissing, kind, id]);
  return { record, ...useLoad(read) };
};
