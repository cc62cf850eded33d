import { expect, test } from "vitest"
import { suiteServer } from "../../support/suite.ts"

const MAX_JSON_BYTES = 256 * 1024

const server = suiteServer()

test.each([
  { framing: "Content-Length", byteCount: MAX_JSON_BYTES, expected: 204 },
  { framing: "Content-Length", byteCount: MAX_JSON_BYTES + 1, expected: 413 },
  { framing: "chunked", byteCount: MAX_JSON_BYTES, expected: 204 },
  { framing: "chunked", byteCount: MAX_JSON_BYTES + 1, expected: 413 },
])(
  "a $framing body of $byteCount bytes gets $expected",
  async ({ framing, byteCount, expected }) => {
    const json = JSON.stringify({ refreshToken: "unknown" }).padEnd(byteCount)

    const response = await fetch(`${server.url}/auth/sign-out`, {
      method: "POST",
      headers: { "Content-Type": "application/json", Connection: "close" },
      body: framing === "chunked" ? new Blob([json]).stream() : json,
      duplex: "half",
    })

    expect(response.status).toBe(expected)
  },
)
