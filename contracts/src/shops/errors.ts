import type { ErrorTable } from "../core/errors.ts"

export const shopsErrors = {} as const satisfies ErrorTable
