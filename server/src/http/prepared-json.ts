import { hash } from "node:crypto"
import { gzipSync } from "node:zlib"
import type { HttpContext } from "./endpoint.ts"

/** Answers a call with a body that was serialised once. */
export type PreparedJson = (c: HttpContext) => Response

type Representation = { body: Buffer; headers: Record<string, string> }

/** The headers are built once and shared between responses, to avoid a copy per request. */
const createRepresentation = (body: Buffer, headers: Record<string, string>): Representation => ({
  body,
  headers: {
    ...headers,
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": String(body.length),
  },
})

/** For replies that many callers share. They carry an ETag and are compressed once, on demand. */
export const prepareJson = (value: unknown): PreparedJson => {
  const json = Buffer.from(JSON.stringify(value))
  const etag = `W/"${hash("sha1", json, "base64url")}"`
  const cacheHeaders = { "Cache-Control": "no-cache", ETag: etag, Vary: "Accept-Encoding" }
  const uncompressed = createRepresentation(json, cacheHeaders)
  let compressed: Representation | undefined

  const getCompressed = (): Representation => {
    compressed ??= createRepresentation(gzipSync(json), {
      ...cacheHeaders,
      "Content-Encoding": "gzip",
    })
    return compressed
  }

  return (c) => {
    const requestHeaders = c.env.incoming.headers
    if (requestHeaders["if-none-match"]?.includes(etag)) {
      return new Response(null, { status: 304, headers: cacheHeaders })
    }
    const acceptsGzip = requestHeaders["accept-encoding"]?.includes("gzip")
    const { body, headers } = acceptsGzip ? getCompressed() : uncompressed
    return new Response(body, { headers })
  }
}
