export * from "./invite.ts"
export * from "./ledger.ts"
export * from "./standing.ts"
