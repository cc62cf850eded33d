import { createHmac, randomInt } from "node:crypto"
import type { Deps } from "./deps.ts"

/** A hash that cannot be checked without `AUTH_SECRET`. Each purpose has hashes of its own. */
export const keyedHash = ({ settings }: Deps, purpose: string, value: string): string =>
  createHmac("sha256", settings.AUTH_SECRET).update(`${purpose}:${value}`).digest("base64url")

/** Digits from a secure source, leading zeros kept. */
export const randomDigits = (length: number): string =>
  String(randomInt(10 ** length)).padStart(length, "0")
