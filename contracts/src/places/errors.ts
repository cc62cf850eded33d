import type { ErrorTable } from "../core/errors.ts"

export const placesErrors = {} as const satisfies ErrorTable
