import { useIsFocused } from "expo-router";
import { useEffect, useId, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { listDropped, loadList } from "../store/lists";
import { useFeedback } from "./useFeedback";
import { useLoad } from "./useLoad";

const EVERYTHING = {};

// One of the store's lists, kept fresh while its screen is in front. `query` must be memoized.
export const useList = (view, query = EVERYTHING) => {
  const dispatch = useDispatch();
  const { report } = useFeedback();
  const isFocused = useIsFocused();
  const key = useId();
  const list = useSelector((state) => state.lists.loaded[key]);
  const revision = useSelector((state) => (isFocused ? state.lists.revision : null));
  const read = useMemo(
    () => (isFocused ? loadList(key, view, query) : null),
    [isFocused, key, view, query],
  );
  useEffect(() => () => dispatch(listDropped(key)), [dispatch, key]);

  const loadMore = () =>
    list?.hasMore && report(() => dispatch(loadList(key, view, query, { more: true })));
  return { rows: list?.rows, loadMore, ...useLoad(read, revision) };
};
