import { once } from "node:events"
import { request } from "node:http"
import { describe, expect, onTestFinished, test } from "vitest"
import { inParallel } from "../../support/http.ts"
import { sendFile, uploadPhoto } from "../../support/requests.ts"
import { suiteServer } from "../../support/suite.ts"

const MAX_JSON_BYTES = 256 * 1024
const LARGE_BODY_BYTES = 3 * 1024 * 1024
const LARGE_BODY_CONCURRENCY = 3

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

/** Sends the headers of a chunked upload and no body. Resolves once the server has received them. */
const startStalledUpload = async (client) => {
  const headers = {
    ...(await client.headers()),
    "Transfer-Encoding": "chunked",
    Expect: "100-continue",
  }
  const upload = request(`${server.url}/media`, { method: "POST", headers })
  const response = new Promise((resolve) => upload.on("response", resolve).on("error", resolve))
  onTestFinished(() => void upload.destroy())
  await once(upload, "continue")
  return { response, abort: () => upload.destroy() }
}

test("a guest's upload gets 401 before its body is read", async () => {
  const { response } = await startStalledUpload(server.guest())
  expect((await response).statusCode).toBe(401)
})

describe("while stalled uploads fill the queue for large bodies", () => {
  const fillQueue = async () => {
    const user = await server.user()
    const uploads = await inParallel(2 * LARGE_BODY_CONCURRENCY, () => startStalledUpload(user))
    return { user, abortUploads: () => uploads.forEach(({ abort }) => abort()) }
  }

  test("a small upload overtakes a large one", async () => {
    const { user } = await fillQueue()
    const completionOrder = []

    void sendFile(user, Buffer.alloc(LARGE_BODY_BYTES)).then(() => completionOrder.push("large"))
    await uploadPhoto(user).then(() => completionOrder.push("small"))

    expect(completionOrder).toEqual(["small"])
  })

  test("a large upload proceeds once they disconnect", async () => {
    const { user, abortUploads } = await fillQueue()
    const response = sendFile(user, Buffer.alloc(LARGE_BODY_BYTES))

    abortUploads()

    expect((await response).body.error.code).toBe("not_a_picture")
  })
})
