import type { ErrorTable } from "../core/errors.ts"

export const assistantErrors = {} as const satisfies ErrorTable
