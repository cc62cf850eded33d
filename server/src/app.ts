import { Hono } from "hono"
import type { Deps } from "./core/deps.ts"
import { AppError } from "./core/errors.ts"
import { authenticate } from "./features/auth/index.ts"
import { features } from "./features/index.ts"
import { type Endpoint, endpoint, type HttpEnv } from "./http/endpoint.ts"
import { answerFailure } from "./http/failure.ts"
import { mountEndpoints } from "./http/mount.ts"
import { openApiDocument } from "./http/openapi.ts"
import { type PreparedJson, prepareJson } from "./http/prepared-json.ts"
import { CachingRouter } from "./http/router.ts"

export type App = Hono<HttpEnv>

let description: PreparedJson | undefined

const endpoints: Endpoint[] = [
  ...features.flatMap((feature) => feature.endpoints ?? []),
  endpoint(
    {
      method: "get",
      path: "/openapi.json",
      summary: "This document",
      access: "public",
      produces: "application/json",
    },
    ({ c }) => (description ??= prepareJson(openApiDocument(endpoints)))(c),
  ),
]

/** Adds the API to `app`, after any middleware and routes that an entry point has put there. */
export const buildApp = (deps: Deps, app: App = new Hono({ router: new CachingRouter() })): App => {
  mountEndpoints(app, deps, endpoints, authenticate)
  app.notFound((c) => answerFailure(deps.log, new AppError("not_found"), c))
  app.onError((error, c) => answerFailure(deps.log, error, c))
  return app
}
