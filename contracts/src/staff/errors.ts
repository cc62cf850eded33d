import type { ErrorTable } from "../core/errors.ts"

export const staffErrors = {} as const satisfies ErrorTable
