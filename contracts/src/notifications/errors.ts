import type { ErrorTable } from "../core/errors.ts"

export const notificationsErrors = {} as const satisfies ErrorTable
