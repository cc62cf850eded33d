import { test as base, expect } from "@playwright/test"
import { addressOf, samplePeople } from "../../dev/sample/people.ts"
import { testClock } from "../support/clock.ts"
import { startTestServer, TEST_TIME } from "../support/server.ts"
import { openPhone } from "./phone.ts"

/** A server whose clock runs from TEST_TIME. With `sample: false` the town is newly launched. */
export const startTown = async ({ sample = true, ...options } = {}) => {
  const server = await startTestServer({
    clock: testClock(TEST_TIME, { running: true }),
    template: sample ? JSON.parse(process.env.SAMPLE_TEMPLATE) : undefined,
    ...options,
  })
  if (!sample) await samplePeople(server.deps)
  return { ...server, as: (login) => server.user({ address: addressOf(login).value }) }
}

export const test = base.extend({
  /** `test.use({ town: { ports: { sms: undefined } } })` */
  town: [{}, { option: true }],

  server: async ({ town }, provide) => {
    const server = await startTown(town)
    await provide(server)
    await server.stop()
  },

  /** `await phone({ as: "staff", open: "blood" })`. An uncaught error on it fails the test. */
  phone: async ({ browser, server }, provide) => {
    const pages = []
    await provide(async (options) => {
      const page = await openPhone(browser, server, options)
      pages.push(page)
      return page
    })
    for (const page of pages) await page.context().close()
    expect(pages.flatMap((page) => page.problems)).toEqual([])
  },
})

export { expect }
