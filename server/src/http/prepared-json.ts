import { hash } from "node:crypto"
import { gzipSync } from "node:zlib"
import type { HttpContext } from "./endpoint.ts"

/** Answers a call with a body that was serialised once. */
export type PreparedJson = (c: HttpContext) => Response

/** For replies that many callers share. They carry an ETag and are compressed once, on demand. */
export const prepareJson = (value: unknown): PreparedJson => {
  const plain = Buffer.from(JSON.stringify(value))
  const headers = {
    "Content-Type": "application/json; charset=utf-8",
    "Cache-Control": "no-cache",
    ETag: `W/"${hash("sha1", plain, "base64url")}"`,
    Vary: "Accept-Encoding",
  }
  let gzipped: Buffer | undefined

  return (c) => {
    const asked = c.env.incoming.headers
    if (asked["if-none-match"]?.includes(headers.ETag)) {
      return new Response(null, { status: 304, headers: { ...headers } })
    }
    if (!asked["accept-encoding"]?.includes("gzip")) {
      return new Response(plain, { headers: { ...headers } })
    }
    gzipped ??= gzipSync(plain)
    return new Response(gzipped, { headers: { ...headers, "Content-Encoding": "gzip" } })
  }
}
