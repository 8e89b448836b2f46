import { createApi } from "@reduxjs/toolkit/query/react";
import { logUnexpected } from "../util/log";

// A query is a function of the releaseStore.
const baseQuery = async (read, { extra }) => {
  try {
    return { data: await read(extra.releaseStore) };
  } catch (error) {
    logUnexpected(error);
    return { error: { message: error.message } };
  }
};

const TAG_OF_VIEW = {
  active: "releases",
  suggestions: "releases",
  releases: "releases",
  templates: "templates",
  events: "events",
};
const PAGE_ROWS = { releases: 15, events: 30 };

export const ALL_TAGS = ["records", "releases", "templates", "events"];

// Those of them that still exist.
export const readTemplates = async (releaseStore, ids) =>
  (await Promise.all(ids.map((id) => releaseStore.get("template", id)))).filter(Boolean);

// Everything that the screens read.
export const api = createApi({
  baseQuery,
  tagTypes: ALL_TAGS,
  endpoints: (build) => ({
    // Null for one that does not exist. Writes keep it current, so it never goes stale.
    record: build.query({
      query:
        ({ kind, id }) =>
        (releaseStore) =>
          releaseStore.get(kind, id),
      providesTags: ["records"],
      keepUnusedDataFor: Infinity,
      // The rules already keep the identity of every row that they leave alone.
      structuralSharing: false,
    }),
    templates: build.query({
      query: (ids) => (releaseStore) => readTemplates(releaseStore, ids),
      providesTags: ["templates"],
    }),
    list: build.query({
      query: (view) => (releaseStore) => releaseStore.list(view),
      providesTags: (rows, error, view) => [TAG_OF_VIEW[view]],
    }),
    pages: build.infiniteQuery({
      query:
        ({ queryArg: { view, ...query }, pageParam: offset }) =>
        (releaseStore) =>
          releaseStore.list(view, { ...query, offset, limit: PAGE_ROWS[view] }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, pages, offset, offsets, { view }) =>
          page.length === PAGE_ROWS[view] ? offset + page.length : undefined,
      },
      providesTags: (pages, error, { view }) => [TAG_OF_VIEW[view]],
    }),
  }),
});
