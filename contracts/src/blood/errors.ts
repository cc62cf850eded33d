import type { ErrorTable } from "../core/errors.ts"

export const bloodErrors = {} as const satisfies ErrorTable
