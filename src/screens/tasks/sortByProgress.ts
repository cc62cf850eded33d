import type { Task } from "@meydan/contracts"

const getSortKey = ({ completion, progress }: Task): number =>
  completion ? -1 : progress.done / progress.total

/** Sorts by progress ratio, descending, with completed tasks last. */
export const sortByProgress = (tasks: Task[]): Task[] =>
  [...tasks].sort((a, b) => getSortKey(b) - getSortKey(a))
