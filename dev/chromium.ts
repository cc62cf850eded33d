import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"
import type { LaunchOptions } from "@playwright/test"
import { readEnvironment } from "../server/src/settings.ts"

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"]

export const chromiumOptions = (): LaunchOptions => {
  const { CHROMIUM_PATH, PATH = "" } = readEnvironment()
  const executablePath =
    CHROMIUM_PATH ??
    NAMES.flatMap((name) => PATH.split(delimiter).map((dir) => join(dir, name))).find(existsSync)
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.")
  }
  return { executablePath, args: ["--enable-unsafe-swiftshader"] }
}
