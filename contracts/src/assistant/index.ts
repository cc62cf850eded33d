export * from "./chat.ts"
