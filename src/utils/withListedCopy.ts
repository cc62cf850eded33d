import type { QueryState } from "components/QueryView/QueryView"

/** Until a record's own answer comes, shows the copy that a list holds: at once, and offline too. */
export const withListedCopy = <Data>(
  query: QueryState<Data>,
  copy: Data | undefined,
  listedAt: number | undefined,
): QueryState<Data> =>
  query.currentData === undefined && copy !== undefined
    ? { ...query, currentData: copy, fulfilledTimeStamp: listedAt }
    : query
