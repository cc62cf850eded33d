export * from "./check-in.ts"
export * from "./place.ts"
export * from "./search.ts"
