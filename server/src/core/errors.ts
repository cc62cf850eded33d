import type { ErrorCode, ErrorDetails } from "@meydan/contracts"

/** A refusal that the caller is told about, in their language. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
  ) {
    super(code)
  }
}

/** A problem that whoever runs a command can fix. Only its message is printed. */
export class OperatorError extends Error {}

/** The first row, or a 404. */
export const found = <Row>(rows: readonly Row[]): Row => {
  const [row] = rows
  if (row === undefined) throw new AppError("not_found")
  return row
}

/** The innermost error. Wrappers such as Drizzle's quote the query's values, which are personal. */
export const rootCause = (error: unknown): Error & { code?: string } => {
  if (error instanceof AggregateError) return rootCause(error.errors[0])
  if (!(error instanceof Error)) return new Error(String(error))
  return error.cause instanceof Error ? rootCause(error.cause) : error
}
