import type { Context } from "hono"
import { bodyLimit } from "hono/body-limit"
import pLimit from "p-limit"
import { AppError } from "../core/errors.ts"
import type { HttpContext, HttpEnv } from "./endpoint.ts"

const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

export const MAX_JSON_BYTES = 256 * KILOBYTE

/** The app compresses photos to 1 MB, so its uploads stay below this size and never queue. */
const LARGE_BODY_BYTES = 2 * MEGABYTE

/** Parsing a body takes about three times its size in memory. A queued body stays unread. */
const largeBodyQueue = pLimit(3)

const createTooLargeError = (maxBytes: number): AppError => {
  const limit =
    maxBytes >= MEGABYTE ? `${Math.floor(maxBytes / MEGABYTE)} MB` : `${maxBytes / KILOBYTE} kB`
  return new AppError("too_large", { limit })
}

const bufferChunkedBody = async (c: HttpContext, maxBytes: number): Promise<void> => {
  const middleware = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw createTooLargeError(maxBytes)
    },
  })
  await middleware(c as Context<HttpEnv, string>, () => Promise.resolve())
}

/** Runs `handler` if the request body is at most `maxBytes` long, and throws a 413 otherwise. */
export const runWithBodyLimit = (
  c: HttpContext,
  maxBytes: number,
  handler: () => Promise<unknown>,
): Promise<unknown> => {
  const { headers, socket } = c.env.incoming
  // Node's parser never delivers more than Content-Length bytes, so only a chunked body needs
  // `bodyLimit`, whose web stream is slow.
  const isChunked = headers["content-length"] === undefined
  const expectedBytes = isChunked ? maxBytes : Number(headers["content-length"])
  if (expectedBytes > maxBytes) throw createTooLargeError(maxBytes)

  const runHandler = async (): Promise<unknown> => {
    if (isChunked) await bufferChunkedBody(c, maxBytes)
    return handler()
  }
  if (expectedBytes <= LARGE_BODY_BYTES) return runHandler()
  return largeBodyQueue(() => {
    if (socket.destroyed) throw new AppError("unreadable_input")
    return runHandler()
  })
}
