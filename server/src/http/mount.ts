import type { Hono, MiddlewareHandler } from "hono"
import { bodyLimit } from "hono/body-limit"
import type { Deps } from "../core/deps.ts"
import { AppError } from "../core/errors.ts"
import type { Access, Call, Caller, Endpoint, HttpContext, HttpEnv } from "./endpoint.ts"
import { checked, getRequestLanguage, readJson } from "./input.ts"

const KILOBYTE = 1024
const MAX_JSON_BYTES = 256 * KILOBYTE

/** Finds who holds an access token, or refuses with a 401. */
export type Authenticate = (deps: Deps, accessToken: string) => Promise<Caller>

const sizeText = (bytes: number): string =>
  bytes >= KILOBYTE ** 2 ? `${Math.floor(bytes / KILOBYTE ** 2)} MB` : `${bytes / KILOBYTE} kB`

const limitBody = (maxSize: number): MiddlewareHandler<HttpEnv> => {
  const enforceLimit = bodyLimit({
    maxSize,
    onError: () => {
      throw new AppError("too_large", { limit: sizeText(maxSize) })
    },
  })
  // `bodyLimit` wraps every body in a web stream, which is slow. Node's parser never delivers more
  // than Content-Length bytes, so a declared length within `maxSize` needs no further check.
  return (c, next) => {
    const contentLength = c.env.incoming.headers["content-length"]
    const isWithinLimit = contentLength !== undefined && Number(contentLength) <= maxSize
    return isWithinLimit ? next() : enforceLimit(c, next)
  }
}

const toResponse = (spec: Endpoint, c: HttpContext, result: unknown): Response => {
  if (result instanceof Response) return result
  if (!spec.reply) return c.body(null, 204)
  return c.body(JSON.stringify(spec.reply.parse(result)), spec.status ?? 200, {
    "Content-Type": "application/json; charset=utf-8",
    "Cache-Control": "no-store",
  })
}

export const mountEndpoints = (
  app: Hono<HttpEnv>,
  deps: Deps,
  endpoints: Endpoint[],
  authenticate: Authenticate,
): void => {
  const authorizeCaller = async (c: HttpContext, access: Access): Promise<Caller | undefined> => {
    const token = /^Bearer (.+)$/i.exec(c.req.header("Authorization") ?? "")?.[1]
    if (!token && access === "anyone") return undefined
    if (!token) throw new AppError("unauthenticated")
    const caller = await authenticate(deps, token)
    const needsRole = access === "staff" || access === "merchant"
    if (needsRole && caller.role !== access) throw new AppError("forbidden")
    return caller
  }

  const buildCall = (spec: Endpoint, c: HttpContext, caller: Caller | undefined): Call => {
    const language = getRequestLanguage(c)
    return {
      deps,
      c,
      language,
      caller,
      params: spec.params && checked(spec.params, c.req.param(), language),
      query: spec.query && checked(spec.query, c.req.query(), language),
      headers: spec.headers && checked(spec.headers, c.req.header(), language),
      body: undefined,
    }
  }

  const invokeHandlerAsync = async (spec: Endpoint, c: HttpContext): Promise<unknown> => {
    const caller = spec.access === "public" ? undefined : await authorizeCaller(c, spec.access)
    const call = buildCall(spec, c, caller)
    if (spec.body) call.body = checked(spec.body, await readJson(c), call.language)
    return spec.handle(call)
  }

  // Not async: @hono/node-server has a faster path for a Response that is returned synchronously.
  const handleRequest = (spec: Endpoint, c: HttpContext): Response | Promise<Response> => {
    c.env.route = spec.path
    if (c.req.url.includes("%00")) throw new AppError("unreadable_input")
    const result =
      spec.access === "public" && !spec.body
        ? spec.handle(buildCall(spec, c, undefined))
        : invokeHandlerAsync(spec, c)
    if (result instanceof Response) return result
    return Promise.resolve(result).then((value) => toResponse(spec, c, value))
  }

  // A fixed path such as /vouchers/redeem must be tried before /vouchers/{id}.
  const parameters = ({ path }: Endpoint): number => path.split("{").length
  for (const spec of endpoints.toSorted((a, b) => parameters(a) - parameters(b))) {
    const path = spec.path.replace(/\{(\w+)\}/g, ":$1")
    if (spec.method !== "get") {
      app.on(spec.method, path, limitBody(spec.upload?.maxBytes ?? MAX_JSON_BYTES))
    }
    app.on(spec.method, path, (c) => handleRequest(spec, c))
  }
}
