import type { BaseDeps } from "../../core/deps.ts"
import type { Feature } from "../../core/feature.ts"
import { getDeviationMinutes, readPrayerFile, savePrayerDays } from "./import.ts"

/** Diyanet's times for a town are within a minute of the computed ones. */
const DEVIATION_WARNING_MINUTES = 3

const importPrayerTimes = async (deps: BaseDeps, path: string): Promise<void> => {
  const days = await readPrayerFile(path)
  await savePrayerDays(deps, days)
  console.log(
    `Imported official prayer times from ${days[0]?.date} to ${days.at(-1)?.date}. Days: ${days.length}.`,
  )

  const outliers = days.filter(
    (day) => getDeviationMinutes(day, deps.town) > DEVIATION_WARNING_MINUTES,
  )
  if (outliers.length > 0) {
    console.warn(
      `Warning: days more than ${DEVIATION_WARNING_MINUTES} minutes from the times computed for ${deps.town.name}: ${outliers.length}, starting with ${outliers[0]?.date}. Check that the table is this town's.`,
    )
  }
}

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("import-prayer-times <file>")
    .description("add official prayer times from a .csv or .xlsx file")
    .action((path: string) => withDeps((deps) => importPrayerTimes(deps, path)))
}
