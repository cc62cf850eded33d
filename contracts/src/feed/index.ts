export * from "./feed.ts"
export * from "./post.ts"
export * from "./story.ts"
export * from "./together.ts"
