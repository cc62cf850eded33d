import type { ErrorTable } from "../core/errors.ts"

export const mediaErrors = {} as const satisfies ErrorTable
