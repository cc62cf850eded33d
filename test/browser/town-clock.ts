/** `prepare` option that starts a phone's controllable clock at the server's time plus `offsetMs`. */
export const installTownClock =
  (server, offsetMs = 0) =>
  (page) =>
    page.clock.install({ time: server.clock.now().getTime() + offsetMs })

/** Moves the server's clock and the phone's forward to `instant`, firing the phone's due timers. */
export const advanceClocks = async (server, page, instant) => {
  const phoneNowMs = await page.evaluate(() => Date.now())
  server.clock.set(instant)
  await page.clock.fastForward(Date.parse(instant) - phoneNowMs)
}
