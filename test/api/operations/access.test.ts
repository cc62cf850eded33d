import { beforeAll, describe, expect, it } from "vitest"
import { buildExampleRequest, callRoute, fetchRoutes } from "../../support/openapi.ts"
import { createResource } from "../../support/resources.ts"
import { suiteServer } from "../../support/suite.ts"
import { ALLOWED_CALLERS_BY_RULE, ROUTE_NAMES, ROUTES_BY_RULE } from "./access-rules.ts"

const server = suiteServer()
let routes

beforeAll(async () => {
  routes = await fetchRoutes(server)
})

const createCallers = async () => ({
  guest: server.guest(),
  resident: await server.user(),
  merchant: await server.user({ role: "merchant" }),
  staff: await server.user({ role: "staff" }),
})

/** The names of the callers whose valid request is not rejected with one of `denialCodes`. */
const findAllowedCallers = async (route, callers, denialCodes, overrides) => {
  const allowedCallers = []
  for (const [name, client] of Object.entries(callers)) {
    const response = await callRoute(server, client, route, buildExampleRequest(route, overrides))
    const isDenied = denialCodes.some((code) =>
      response.text.startsWith(`{"error":{"code":"${code}"`),
    )
    if (!isDenied) allowedCallers.push(name)
  }
  return allowedCallers
}

it("has exactly one stated access rule for every route in the OpenAPI document", () => {
  expect(ROUTE_NAMES.toSorted()).toEqual(Object.keys(routes).toSorted())
})

const ROLE_RULES = ["everyone", "refreshTokenOnly", "signedIn", "merchant", "staff"]

describe.each(ROLE_RULES)("role rule %s", (rule) => {
  it.each(ROUTES_BY_RULE[rule])("%s", async (routeName) => {
    const denialCodes = ["unauthenticated", "forbidden"]
    const actual = await findAllowedCallers(routes[routeName], await createCallers(), denialCodes)
    expect(actual).toEqual(ALLOWED_CALLERS_BY_RULE[rule])
  })
})

describe.each(["owner", "ownerOrStaff"])("ownership rule %s", (rule) => {
  it.each(ROUTES_BY_RULE[rule])("%s", async (routeName) => {
    const { id, owner } = await createResource(server, routeName)
    // The owner calls last, because its call may delete or close the resource.
    const callers = { ...(await createCallers()), owner }
    const denialCodes = ["unauthenticated", "forbidden", "not_found"]
    const actual = await findAllowedCallers(routes[routeName], callers, denialCodes, { id })
    expect(actual).toEqual(ALLOWED_CALLERS_BY_RULE[rule])
  })
})
