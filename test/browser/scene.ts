import { readdirSync, readFileSync } from "node:fs"
import { auditAccess, auditLayout } from "./audit.ts"
import { saveContactSheet } from "./contact-sheet.ts"
import { expect, startTown, test } from "./fixtures.ts"
import { openPhone } from "./phone.ts"
import { installTownClock } from "./town-clock.ts"

export const createTranslator = (lang) => {
  const directory = new URL(`../../src/locales/${lang}/`, import.meta.url)
  const files = readdirSync(directory).filter((file) => file.endsWith(".json"))
  const words = Object.assign(
    {},
    ...files.map((file) => JSON.parse(readFileSync(new URL(file, directory)))),
  )
  return (key, values = {}) => words[key].replace(/\{\{(\w+)\}\}/g, (_, name) => values[name])
}

const settle = async (page) => {
  await page.waitForTimeout(250)
  const unfinished = '[role="progressbar"]:not([aria-valuenow]), [aria-busy="true"]'
  await expect(page.locator(unfinished).filter({ visible: true })).toHaveCount(0)
  await page.waitForTimeout(400)
}

/** Calls that the app needs in order to start at all. */
const STARTING = /\/(town|me|auth\/.*|dev\/.*)$/

const answerCalls = (server, respond) => (page) =>
  page.route((url) => url.origin === server.url && !STARTING.test(url.pathname), respond)

/**
 * Photographs and audits one screen in both languages, at 390 and 320 wide and with text at 200%.
 *
 * It takes `openPhone`'s options. `open` may be `async (server) => link`, and `steps(page, t, server)`
 * leads on to what is to be seen. With `states`, a second sheet shows the link loading, failed,
 * offline, and in a newly launched town.
 */
export const scene = (name, { open, steps, states = false, town, ...options } = {}) => {
  const linkOn = (server) => (typeof open === "function" ? open(server) : open)

  test(name, async ({ browser }) => {
    const screenshots = []
    const problems = []
    for (const lang of ["tr", "en"]) {
      const server = await startTown(town)
      try {
        const page = await openPhone(browser, server, {
          lang,
          ...options,
          open: await linkOn(server),
        })
        await steps?.(page, createTranslator(lang), server)
        const variants = [[390, 100], [320, 100], ...(lang === "tr" ? [[320, 200]] : [])]
        for (const [width, text] of variants) {
          await page.setViewportSize({ ...page.viewportSize(), width })
          await page.evaluate(
            (size) => (document.documentElement.style.fontSize = size),
            `${text}%`,
          )
          await settle(page)
          const caption = `${lang}, ${width} wide, text ${text}%`
          screenshots.push({ caption, png: await page.screenshot() })
          const found = [
            ...(await auditLayout(page)),
            ...(width === 390 ? await auditAccess(page) : []),
          ]
          problems.push(...found.map((problem) => `${caption}: ${problem}`))
        }
        const crashes = (await page.handovers()).filter(({ kind }) => kind === "crash")
        problems.push(...page.problems, ...crashes.map(({ text }) => text))
        await page.context().close()
      } finally {
        await server.stop()
      }
    }
    await saveContactSheet(name, screenshots)
    expect(problems).toEqual([])
  })

  if (!states) return
  test(`${name}-states`, async ({ browser, server }) => {
    const screenshots = []
    const link = await linkOn(server)
    const captureState = async (caption, at, prepare, wait) => {
      const page = await openPhone(browser, at, {
        ...options,
        width: 320,
        height: 640,
        open: link,
        prepare,
      })
      await wait(page)
      screenshots.push({ caption, png: await page.screenshot() })
      expect.soft([...page.problems, ...(await auditLayout(page))], caption).toEqual([])
      await page.context().close()
    }

    await captureState(
      "loading",
      server,
      answerCalls(server, () => {}),
      (page) => page.waitForTimeout(1500),
    )
    await captureState(
      "failed",
      server,
      answerCalls(server, (route) => route.abort()),
      settle,
    )
    await captureState(
      "offline, after a restart",
      server,
      installTownClock(server),
      async (page) => {
        await settle(page)
        await page.waitForTimeout(1000)
        await page.setOnline(false)
        await page.restart()
        if (link) await page.openLink(link)
        await settle(page)
      },
    )
    const newTown = await startTown({ sample: false, ports: { vehicleFeed: undefined } })
    await captureState("a newly launched town", newTown, undefined, settle).finally(newTown.stop)
    await saveContactSheet(`${name}-states`, screenshots)
  })
}
