import { SECOND } from "@meydan/contracts"
import { pollBuses } from "../../server/src/features/buses/index.ts"
import { expect } from "./fixtures.ts"

/** Advances the server's clock, polls the feed, then advances the page's fake clock. */
export const advanceAndPoll = async (durationMs, server, page) => {
  server.clock.advance(durationMs)
  await pollBuses(server.deps)
  await page?.clock.fastForward(durationMs)
}

/** Advances both clocks until `condition` is true. A step is shorter than the app's request timeout. */
export const advanceUntil = (condition, server, page) =>
  expect(async () => {
    await advanceAndPoll(5 * SECOND, server, page)
    expect(await condition()).toBe(true)
  }).toPass({ intervals: [50] })
