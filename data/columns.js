import { isCardItem } from "../rules/cards";
import { searchTextOf } from "../rules/search";
import { briefOf } from "../rules/snapshots";

const QUERIED_COLUMNS = {
  releases: ["stage", "scheduledAt", "serviceName", "owner", "searchText"],
  releaseItems: ["onCard"],
  decisions: ["brief"],
};

// A change to any of these rules needs a migration, even an empty one, to renew the stored cells.
const DERIVED = {
  searchText: searchTextOf,
  onCard: (item) => Number(isCardItem(item)),
  brief: (decision) => JSON.stringify(briefOf(decision)),
};

// The columns that queries filter or sort on, besides a row's id and its parent's.
export const columnsOf = (table) => QUERIED_COLUMNS[table] ?? [];

export const cellOf = (row, column) => (DERIVED[column] ? DERIVED[column](row) : row[column]);
