import type { Feature } from "../../core/feature.ts"
import { businessEndpoints } from "./business/endpoints.ts"
import { campaignEndpoints } from "./campaigns/endpoints.ts"
import { voucherEndpoints } from "./vouchers/endpoints.ts"
import { expireVouchers } from "./campaigns/stock.ts"
import { remindOfVouchers } from "./vouchers/remind.ts"

export { closeMerchant } from "./business/close.ts"
export { onOffer } from "./conditions.ts"
export { deleteUnusedVouchers } from "./vouchers/delete-unused.ts"

export const shops: Feature = {
  endpoints: [...businessEndpoints, ...campaignEndpoints, ...voucherEndpoints],
  schedules: [
    { name: "expire-vouchers", every: "minute", run: expireVouchers },
    { name: "remind-of-vouchers", every: "minute", run: remindOfVouchers },
  ],
}
