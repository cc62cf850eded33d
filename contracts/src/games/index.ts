export * from "./line.ts"
export * from "./place.ts"
export * from "./round.ts"
export * from "./word.ts"
