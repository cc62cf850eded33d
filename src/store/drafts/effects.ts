import type { Listen } from "store"

export const draftsEffects = (_listen: Listen): void => {}
