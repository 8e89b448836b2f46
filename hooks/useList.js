import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { listKey, loadList } from "../store/lists";
import { useFeedback } from "./useFeedback";
import { useLoad } from "./useLoad";

const EVERYTHING = {};

// One of the store's lists, kept fresh while its screen is in front. `query` must be memoized.
export const useList = (view, query = EVERYTHING) => {
  const dispatch = useDispatch();
  const { report } = useFeedback();
  const isFocused = useIsFocused();
  const list = useSelector((state) => state.lists.loaded[listKey(view, query)]);
  const revision = useSelector((state) => (isFocused ? state.lists.revision : null));
  const read = useMemo(() => (isFocused ? loadList(view, query) : null), [isFocused, view, query]);
  const loadMore = () =>
    list?.hasMore && report(() => dispatch(loadList(view, query, { more: true })));
  return { rows: list?.rows, loadMore, ...useLoad(read, revision) };
};
