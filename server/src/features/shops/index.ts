import type { Feature } from "../../core/feature.ts"

export { closeMerchant } from "./close.ts"
export { onOffer } from "./offer.ts"

export const shops: Feature = {}
