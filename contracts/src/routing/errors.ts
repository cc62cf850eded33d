import type { ErrorTable } from "../core/errors.ts"

export const routingErrors = {} as const satisfies ErrorTable
