export * from "./campaign.ts"
export * from "./purchase.ts"
export * from "./shop.ts"
export * from "./voucher.ts"
