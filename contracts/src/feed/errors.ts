import type { ErrorTable } from "../core/errors.ts"

export const feedErrors = {} as const satisfies ErrorTable
