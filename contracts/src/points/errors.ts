import type { ErrorTable } from "../core/errors.ts"

export const pointsErrors = {} as const satisfies ErrorTable
