import type { ErrorTable } from "../core/errors.ts"

export const requestsErrors = {} as const satisfies ErrorTable
