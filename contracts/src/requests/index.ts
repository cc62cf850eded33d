export * from "./queue.ts"
export * from "./request.ts"
export * from "./status.ts"
