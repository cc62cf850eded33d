import fc from "fast-check"
import { beforeAll, expect, it } from "vitest"
import {
  buildExample,
  buildExampleRequest,
  callRoute,
  fetchRoutes,
  resolveUnion,
} from "../../support/openapi.ts"
import { uploadPhoto } from "../../support/requests.ts"
import { createResource } from "../../support/resources.ts"
import { seedSample } from "../../support/sample.ts"
import { suiteServer } from "../../support/suite.ts"
import { ROUTE_NAMES } from "./access-rules.ts"
import { INVALID_JSON_VALUES, INVALID_STRINGS, MALFORMED_BODIES } from "./invalid-values.ts"

const SEED = 1915

/** `FUZZ_REQUESTS_PER_ROUTE=100000` sends every mutation of every field. */
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUESTS_PER_ROUTE ?? 30)

/** Fields whose generated example would make every request to the route invalid. */
const OVERRIDES_BY_ROUTE = {
  "POST /tasks": { kind: "request" },
  "PUT /tasks/{id}": { kind: "request" },
}

/** A 403 means that the request never reached validation, so it tested nothing. */
const FAILURE_STATUSES = [403, 500]

const server = suiteServer()
let routes

beforeAll(async () => {
  await seedSample(server)
  routes = await fetchRoutes(server)
})

/** Copies of `validValue` in which one field, at any depth, has an invalid value. */
const mutateValue = (unresolvedSchema, validValue) => {
  const { properties = {}, items } = resolveUnion(unresolvedSchema)
  const fieldMutations = Object.entries(properties).flatMap(([name, schema]) =>
    mutateValue(schema, validValue[name] ?? buildExample(schema, name)).map((value) => ({
      ...validValue,
      [name]: value,
    })),
  )
  const itemMutations = items ? mutateValue(items, buildExample(items)).map((item) => [item]) : []
  return [...INVALID_JSON_VALUES, ...fieldMutations, ...itemMutations]
}

const mutateRequest = (route, { parameters, body }) => {
  const parameterMutations = route.parameters.flatMap(({ name }) =>
    INVALID_STRINGS.map((value) => ({ parameters: { ...parameters, [name]: value }, body })),
  )
  const bodies = route.bodySchema ? mutateValue(route.bodySchema, body) : []
  return [...parameterMutations, ...bodies.map((body) => ({ parameters, body }))]
}

const sampleRequests = (requests) => {
  const size = Math.min(requests.length, REQUESTS_PER_ROUTE)
  const subset = fc.subarray(requests, { minLength: size, maxLength: size })
  return fc.sample(subset, { seed: SEED, numRuns: 1 })[0]
}

/** An authorized caller, and a valid request that refers to an existing resource. */
const prepareRequest = async (routeName) => {
  const route = routes[routeName]
  const { id, owner } = await createResource(server, routeName)
  const role = ["staff", "merchant"].includes(route.access) ? route.access : "resident"
  const client = owner && role !== "staff" ? owner : await server.user({ role })
  const imageId = route.bodySchema && (await uploadPhoto(client))
  const overrides = { id, imageId, photoIds: [imageId], ...OVERRIDES_BY_ROUTE[routeName] }
  return { client, request: buildExampleRequest(route, overrides) }
}

it.each(ROUTE_NAMES)("%s answers invalid input without a 500", async (routeName) => {
  const route = routes[routeName]
  const { client, request } = await prepareRequest(routeName)
  const malformedBodies = route.method === "GET" ? [] : MALFORMED_BODIES
  const requests = [
    ...sampleRequests(mutateRequest(route, request)),
    ...malformedBodies.map((rawBody) => ({ ...request, rawBody })),
    request,
  ]

  const failedRequests = []
  for (const invalidRequest of requests) {
    const { status } = await callRoute(server, client, route, invalidRequest)
    if (FAILURE_STATUSES.includes(status))
      failedRequests.push(JSON.stringify(invalidRequest).slice(0, 400))
  }
  expect(failedRequests).toEqual([])
})
