import type { HttpBindings } from "@hono/node-server"
import type { Language, Role } from "@meydan/contracts"
import type { Context } from "hono"
import type { z } from "zod"
import type { Deps } from "../core/deps.ts"

export type HttpEnv = { Bindings: HttpBindings & { requestId: string; route: string } }
export type HttpContext = Context<HttpEnv>

/** The signed-in user, as the database has them at this call. */
export type Caller = { id: string; role: Role; sessionId: string }

/**
 * Who may call an endpoint. `public` never looks at a token, so it needs no database; `anyone`
 * also serves guests, but knows a signed-in caller. Ownership is checked by the verb.
 */
export type Access = "public" | "anyone" | "signedIn" | "staff" | "merchant"

type CallerFor<Who extends Access> = Who extends "public"
  ? undefined
  : Who extends "anyone"
    ? Caller | undefined
    : Caller

export type EndpointSpec<
  Who extends Access = Access,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Reply = unknown,
> = {
  method: "get" | "post" | "put" | "patch" | "delete"
  /** With parameters in braces: `/requests/{id}`. */
  path: string
  summary: string
  access: Who
  params?: z.ZodType<Params>
  query?: z.ZodType<Query>
  headers?: z.ZodType<Headers>
  /** A JSON body. A call that sends none is read as `{}`. */
  body?: z.ZodType<Body>
  /** A multipart body with the field `file`, which the handler reads from `c`. */
  upload?: { maxBytes: number }
  /** The JSON reply. Fields that it does not name are never sent. Without it the status is 204. */
  reply?: z.ZodType<Reply>
  /** The media type of a reply that is not JSON. The handler returns its own `Response`. */
  produces?: string
  status?: 200 | 201
}

export type Call<
  Who extends Access = Access,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
> = {
  deps: Deps
  caller: CallerFor<Who>
  language: Language
  params: Params
  query: Query
  headers: Headers
  body: Body
  c: HttpContext
}

export type Endpoint = EndpointSpec & { handle: (call: Call) => unknown }

/** One declaration checks the input, guards access, types the handler and documents the call. */
export const endpoint = <Who extends Access, Params, Query, Headers, Body, Reply = void>(
  spec: EndpointSpec<Who, Params, Query, Headers, Body, Reply>,
  handle: (
    call: Call<Who, Params, Query, Headers, Body>,
  ) => NoInfer<Reply> | Response | Promise<NoInfer<Reply> | Response>,
): Endpoint => ({ ...spec, handle: handle as Endpoint["handle"] })
