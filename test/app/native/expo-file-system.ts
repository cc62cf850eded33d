import { copyFileSync, existsSync, mkdirSync, rmSync, statSync } from "node:fs"
import { fileURLToPath } from "node:url"

/** The part of expo-file-system that the app uses, on the real file system. */

class Entry {
  uri: string

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === "string" ? part : part.uri)).join("/")
  }

  /** Throws for a path without the `file:` scheme, as the library does. */
  protected get path() {
    return fileURLToPath(this.uri)
  }

  get exists() {
    return existsSync(this.path)
  }

  /** Throws if the entry does not exist, as the library does. */
  delete() {
    rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) mkdirSync(this.path)
  }
}

export class File extends Entry {
  get size() {
    return statSync(this.path).size
  }

  async copy(destination: File) {
    copyFileSync(this.path, destination.path)
  }
}

export const Paths: { document?: Directory } = {}
