export * from "./donor.ts"
export * from "./request.ts"
export * from "./rules.ts"
