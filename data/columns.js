import { searchTextOf } from "../rules/text";

const QUERIED_COLUMNS = {
  releases: ["stage", "scheduledAt", "serviceName", "owner", "searchText"],
  releaseItems: ["status"],
  decisions: ["verdict"],
};

// The columns that queries filter or sort on, besides a row's id and its parent's.
export const columnsOf = (table) => QUERIED_COLUMNS[table] ?? [];

export const cellOf = (row, column) => (column === "searchText" ? searchTextOf(row) : row[column]);
