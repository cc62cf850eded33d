import type { Hono } from "hono"
import type { Deps } from "../core/deps.ts"
import { AppError } from "../core/errors.ts"
import { MAX_JSON_BYTES, runWithBodyLimit } from "./body-limit.ts"
import type { Access, Call, Caller, Endpoint, HttpContext, HttpEnv } from "./endpoint.ts"
import { checked, getRequestLanguage, readJson } from "./input.ts"

/** Finds who holds an access token, or refuses with a 401. */
export type Authenticate = (deps: Deps, accessToken: string) => Promise<Caller>

const toResponse = (spec: Endpoint, c: HttpContext, result: unknown): Response => {
  if (result instanceof Response) return result
  if (!spec.reply) return c.body(null, 204)
  return new Response(JSON.stringify(spec.reply.parse(result)), {
    status: spec.status ?? 200,
    headers: { "Content-Type": "application/json; charset=utf-8", "Cache-Control": "no-store" },
  })
}

export const mountEndpoints = (
  app: Hono<HttpEnv>,
  deps: Deps,
  endpoints: Endpoint[],
  authenticate: Authenticate,
): void => {
  const authorizeCaller = async (c: HttpContext, access: Access): Promise<Caller | undefined> => {
    const token = /^Bearer (.+)$/i.exec(c.env.incoming.headers.authorization ?? "")?.[1]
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
      headers: spec.headers && checked(spec.headers, c.env.incoming.headers, language),
      body: undefined,
    }
  }

  const invokeHandlerAsync = async (spec: Endpoint, c: HttpContext): Promise<unknown> => {
    const caller = spec.access === "public" ? undefined : await authorizeCaller(c, spec.access)
    const call = buildCall(spec, c, caller)
    if (spec.method === "get") return spec.handle(call)
    return runWithBodyLimit(c, spec.upload?.maxBytes ?? MAX_JSON_BYTES, async () => {
      if (spec.body) call.body = checked(spec.body, await readJson(c), call.language)
      return spec.handle(call)
    })
  }

  // Not async: @hono/node-server has a faster path for a Response that is returned synchronously.
  const handleRequest = (spec: Endpoint, c: HttpContext): Response | Promise<Response> => {
    c.env.route = spec.path
    if (c.req.url.includes("%00")) throw new AppError("unreadable_input")
    const result =
      spec.access === "public" && spec.method === "get"
        ? spec.handle(buildCall(spec, c, undefined))
        : invokeHandlerAsync(spec, c)
    if (result instanceof Response) return result
    return Promise.resolve(result).then((value) => toResponse(spec, c, value))
  }

  // A fixed path such as /vouchers/redeem must be tried before /vouchers/{id}.
  const parameters = ({ path }: Endpoint): number => path.split("{").length
  for (const spec of endpoints.toSorted((a, b) => parameters(a) - parameters(b))) {
    const path = spec.path.replace(/\{(\w+)\}/g, ":$1")
    app.on(spec.method, path, (c) => handleRequest(spec, c))
  }
}
