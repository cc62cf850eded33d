export * from "./route.ts"
