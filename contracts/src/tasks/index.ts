export * from "./content.ts"
export * from "./quiz.ts"
export * from "./task.ts"
