import type { Listen } from "store"

export const riderEffects = (_listen: Listen): void => {}
