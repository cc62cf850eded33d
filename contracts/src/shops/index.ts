export * from "./shop.ts"
export * from "./voucher.ts"
