import type { ErrorTable } from "../core/errors.ts"

export const tasksErrors = {} as const satisfies ErrorTable
