import { scratchDatabase } from "../../dev/database.ts"

/** Stops the run with a few lines of advice, instead of failing every test. */
export default async function requireDatabase() {
  try {
    await (await scratchDatabase()).drop()
  } catch (error) {
    console.error(`\n${error.message}\n`)
    process.exit(1)
  }
}
