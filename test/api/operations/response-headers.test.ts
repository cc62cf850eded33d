import { expect, test } from "vitest"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

test.each([
  ["a prepared response", "/lines"],
  ["a JSON response", "/bus-notices"],
  ["an error response", "/lines/unknown"],
])("%s has the server's date and a request id", async (_case, path) => {
  const { headers } = await server.guest().get(path)

  expect(headers.get("Date")).toBe(server.clock.now().toUTCString())
  expect(headers.get("X-Request-Id")).toMatch(/^[\da-f]+-\d+$/)
})
