import { Command } from "commander"
import { systemClock } from "./adapters/system-clock.ts"
import type { WithDeps } from "./core/feature.ts"
import { runMain } from "./core/process.ts"
import { loadTown } from "./core/town.ts"
import { openDatabase } from "./db/connect.ts"
import { features } from "./features/index.ts"
import { baseSettingsSchema, readSettings } from "./settings.ts"

const withDeps: WithDeps = async (work) => {
  const settings = readSettings(baseSettingsSchema)
  const town = loadTown(settings.TOWN_DIR)
  const db = await openDatabase(settings.DATABASE_URL)
  try {
    await work({ db, town, clock: systemClock })
  } finally {
    await db.$client.end()
  }
}

const admin = new Command("npm run admin --").showHelpAfterError()
for (const feature of features) feature.commands?.(admin, withDeps)

runMain(() => admin.parseAsync())
