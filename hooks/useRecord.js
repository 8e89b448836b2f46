import { skipToken } from "@reduxjs/toolkit/query";
import { api } from "../store/api";

// `record` is undefined while it loads, and null if there is none.
export const useRecord = (kind, id) => {
  const { currentData, isError, refetch } = api.useRecordQuery(id ? { kind, id } : skipToken);
  const record = isError ? undefined : currentData;
  return { record: id ? record : null, failed: isError, retry: refetch };
};
