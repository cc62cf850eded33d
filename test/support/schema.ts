const schemaModules = import.meta.glob("../../server/src/db/schema/*.ts", { eager: true })

/** Every export of the Drizzle schema. */
export const databaseSchema = Object.assign({}, ...Object.values(schemaModules))
