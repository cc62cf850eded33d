export * from "./blood-group.ts"
export * from "./sign-in.ts"
export * from "./user.ts"
