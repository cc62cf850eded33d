import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFinished } from "vitest"

/** Writes a file that is deleted when the current test finishes, and returns its path. */
export const writeTemporaryFile = (name, content) => {
  const directory = mkdtempSync(join(tmpdir(), "meydan-test-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const path = join(directory, name)
  writeFileSync(path, content)
  return path
}
