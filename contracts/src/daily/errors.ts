import type { ErrorTable } from "../core/errors.ts"

export const dailyErrors = {} as const satisfies ErrorTable
