import { execFile } from "node:child_process"
import { once } from "node:events"
import { readFileSync, statSync } from "node:fs"
import { createRequire } from "node:module"
import { dirname, join } from "node:path"
import { promisify } from "node:util"
import { OperatorError } from "../../server/src/core/errors.ts"
import { runExpo } from "../expo.ts"

const { resolve } = createRequire(import.meta.url)

const PLATFORMS = ["android", "ios"] as const
type Platform = (typeof PLATFORMS)[number]

export type PhoneBundle = {
  platform: Platform
  code: string
  /** Relative to the project root. */
  modulePaths: string[]
  bytecodeBytes: number
}

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> }

const readJson = <Value>(path: string): Value => JSON.parse(readFileSync(path, "utf8")) as Value

const getHermescPath = (): string => {
  const directory = join(dirname(resolve("hermes-compiler/package.json")), "hermesc")
  if (process.platform === "win32") return join(directory, "win64-bin", "hermesc.exe")
  return join(directory, process.platform === "darwin" ? "osx-bin" : "linux64-bin", "hermesc")
}

/** Compiles with the flags of a native release build, and returns the bytecode's size in bytes. */
const compileBytecode = async (bundlePath: string): Promise<number> => {
  const outputPath = `${bundlePath}.hbc`
  const args = ["-O", "-w", "-output-source-map", "-emit-binary", "-out", outputPath, bundlePath]
  await promisify(execFile)(getHermescPath(), args)
  return statSync(outputPath).size
}

/** Builds the Android and iOS release bundles with Metro. Needs neither platform's SDK. */
export const buildPhoneBundles = async (
  outputDirectory: string,
  env: Record<string, string>,
): Promise<PhoneBundle[]> => {
  const args = ["export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory]
  const metro = runExpo(args, { env, stdio: ["ignore", "ignore", "inherit"] })
  await once(metro, "exit")
  if (metro.exitCode !== 0) throw new OperatorError(`Metro exited with code ${metro.exitCode}`)

  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, "metadata.json"))
  return Promise.all(
    PLATFORMS.map(async (platform) => {
      const bundlePath = join(outputDirectory, fileMetadata[platform].bundle)
      const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`)
      return {
        platform,
        code: readFileSync(bundlePath, "utf8"),
        modulePaths: sources.map((source) => source.replace(/^\//, "")),
        bytecodeBytes: await compileBytecode(bundlePath),
      }
    }),
  )
}
