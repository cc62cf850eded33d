export * from "./month.ts"
export * from "./pharmacy.ts"
export * from "./prayer.ts"
export * from "./rota.ts"
