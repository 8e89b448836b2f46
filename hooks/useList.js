import { useMemo } from "react";
import { api } from "../store/api";
import { useReturn } from "./useReturn";

const FRESH = { refetchOnMountOrArgChange: true };

// One of the store's lists, read again whenever its screen comes back into view.
export const useList = (view) => {
  const { data, isError, refetch } = api.useListQuery(view, FRESH);
  useReturn(refetch);
  return { rows: data, failed: isError, retry: refetch };
};

// The same, a page at a time. While `paused`, it keeps its rows and reads nothing.
export const usePagedList = (view, query, paused = false) => {
  const list = api.usePagesInfiniteQuery({ view, ...query }, { ...FRESH, skip: paused });
  const { data, isError, refetch, hasNextPage, fetchNextPage } = list;
  useReturn(() => !paused && refetch());
  const rows = useMemo(() => data?.pages.flat(), [data]);
  return { rows, failed: isError, retry: refetch, loadMore: () => hasNextPage && fetchNextPage() };
};
