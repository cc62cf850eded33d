import type { BaseDeps } from "../../core/deps.ts"
import type { Feature } from "../../core/feature.ts"
import { readRotaFile } from "./import/read-rota.ts"
import { saveRota } from "./import/save-rota.ts"

const importRota = async (deps: BaseDeps, path: string): Promise<void> => {
  const { time } = deps.town
  const duties = await readRotaFile(path, deps.town)
  const { pharmacyRows, dutyCount, changedDutyCount } = await saveRota(deps, duties)

  const startMs = duties.reduce((min, duty) => Math.min(min, duty.dutyStart.getTime()), Infinity)
  const endMs = duties.reduce((max, duty) => Math.max(max, duty.dutyEnd.getTime()), -Infinity)
  const formatInstant = (epochMs: number): string =>
    `${time.dayOf(epochMs)} ${time.clockOf(epochMs)}`
  console.log(`Imported the rota from ${formatInstant(startMs)} to ${formatInstant(endMs)}.`)
  console.log(
    `Pharmacies: ${pharmacyRows.length}. Duties: ${dutyCount}, of which ${changedDutyCount} new or changed.`,
  )

  const missingLocationCount = pharmacyRows.filter(({ lat }) => lat === null).length
  if (missingLocationCount > 0) {
    console.warn(
      `Warning: pharmacies without coordinates: ${missingLocationCount}. They are listed without a distance until staff pin them.`,
    )
  }
  if (endMs <= deps.clock.now().getTime())
    console.warn("Warning: every duty in the file has ended.")
}

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("import-pharmacies <file>")
    .description("add a pharmacy rota from a .csv or .xlsx file")
    .action((path: string) => withDeps((deps) => importRota(deps, path)))
}
