import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"
import type { LaunchOptions } from "@playwright/test"
import { readEnvironment } from "../server/src/settings.ts"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"]

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  // These start an extra renderer process for every browser context.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // These contact other hosts.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // These interfere with automation.
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
]

export const getChromiumOptions = (): LaunchOptions => {
  const { CHROMIUM_PATH, PATH = "" } = readEnvironment()
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  )
  const executablePath = CHROMIUM_PATH ?? candidatePaths.find(existsSync)
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.")
  }
  return {
    executablePath,
    args: ["--enable-unsafe-swiftshader", `--disable-features=${DISABLED_FEATURES.join(",")}`],
  }
}
