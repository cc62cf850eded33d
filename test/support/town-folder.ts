import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll } from "vitest"

/** A town's folder for one suite, holding `town.json` and the given JSON files. */
export const townFolder = (files = {}) => {
  const dir = mkdtempSync(join(tmpdir(), "meydan-town-"))
  copyFileSync("towns/canakkale/town.json", join(dir, "town.json"))
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(dir, name), JSON.stringify(content))
  }
  afterAll(() => rmSync(dir, { recursive: true }))
  return dir
}
