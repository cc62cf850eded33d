import type { ErrorTable } from "../core/errors.ts"

export const transitErrors = {} as const satisfies ErrorTable
