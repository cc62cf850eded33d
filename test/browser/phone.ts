/**
 * Opens the app on a phone of its own, and returns its Playwright page with a few helpers.
 * `as` is a test login, `open` a link, and `lang: null` starts at onboarding. `conditions` are
 * those of dev/browser/surroundings.ts, and `prepare(page)` runs before the app loads.
 */
export const openPhone = async (browser, server, options = {}) => {
  const { as, open, lang = "tr", width = 390, height = 800, conditions = {}, prepare } = options
  const context = await browser.newContext({
    viewport: { width, height },
    reducedMotion: options.motion ? "no-preference" : "reduce",
    locale: "tr-TR",
    // Far from the town, so that any use of the phone's own zone shows.
    timezoneId: "America/Los_Angeles",
  })
  await context.addInitScript((initial) => {
    if (location.protocol === "http:") localStorage.surroundings ??= JSON.stringify(initial)
  }, conditions)

  const page = await context.newPage()
  const problems = []
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message))
  page.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url())
    if (protocol.startsWith("http") && hostname !== "127.0.0.1") {
      problems.push(`The app contacted ${hostname}`)
    }
  })
  const started = () => page.waitForFunction(() => window.phone)
  const change = (next) => page.evaluate((value) => window.phone.change(value), next)
  const refuse = (route) => route.abort("internetdisconnected")

  await prepare?.(page)
  const query = Object.entries({ api: server.url, as, open, lang }).filter(([, value]) => value)
  await page.goto(`${process.env.APP_URL}/?${new URLSearchParams(query)}`)
  await started()

  const shown = (locator) => locator.filter({ visible: true })
  const role = (name) => (label) => page.getByRole(name, { name: label, exact: true })

  return Object.assign(page, {
    problems,
    change,
    button: role("button"),
    radio: role("radio"),
    tab: role("tab"),
    heading: role("heading"),
    field: (label) => shown(page.getByLabel(label, { exact: true })),
    text: (text) => shown(page.getByText(text)).first(),
    openLink: (link) => page.evaluate((value) => window.phone.open(value), link),
    /** What the app shared, copied, dialled or reminded of, newest first. */
    handovers: () => page.evaluate(() => window.phone.handovers),
    /** Reloads the app. Storage is flushed first, so that the reload does not race a queued write. */
    restart: async () => {
      await page.evaluate(() => window.phone.flushStorage())
      await page.reload()
      await started()
    },
    /** Cuts or restores the connection to the server, and tells the phone so. */
    setOnline: async (online) => {
      await (online
        ? page.unroute(`${server.url}/**`, refuse)
        : page.route(`${server.url}/**`, refuse))
      await change({ online })
    },
  })
}
