import type { ErrorTable } from "../core/errors.ts"

export const gamesErrors = {} as const satisfies ErrorTable
