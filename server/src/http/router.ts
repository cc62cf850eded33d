import type { Result } from "hono/router"
import { TrieRouter } from "hono/router/trie-router"

/**
 * Caches the match of each GET route that has no parameters. Hono's faster RegExpRouter cannot be
 * used, because it rejects sibling routes such as /vouchers/redeem and /vouchers/:id.
 */
export class CachingRouter<Handler> extends TrieRouter<Handler> {
  readonly #staticPaths = new Set<string>()
  readonly #cache = new Map<string, Result<Handler>>()

  override add(method: string, path: string, handler: Handler): void {
    super.add(method, path, handler)
    this.#cache.clear()
    if (!/[:*]/.test(path)) this.#staticPaths.add(path)
  }

  override match(method: string, path: string): Result<Handler> {
    if (method !== "GET" || !this.#staticPaths.has(path)) return super.match(method, path)
    let result = this.#cache.get(path)
    if (!result) {
      result = super.match(method, path)
      this.#cache.set(path, result)
    }
    return result
  }
}
