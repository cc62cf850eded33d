import axe from "axe-core"

/** Runs in the page: controls under 44 points, and text that runs off the screen's side. */
const layoutProblems = () => {
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert], .maplibregl-map')
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40)
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement))

  const controls =
    "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]"
  const small = [...document.querySelectorAll(controls)].filter((control) => {
    const { width, height } = control.getBoundingClientRect()
    // A keyboard's keys share its width, as on the system's own.
    const narrow = width < 43.5 && !control.closest("[data-testid=keyboard]")
    return shown(control) && (narrow || height < 43.5)
  })
  const cut = [...document.querySelectorAll("[dir=auto]")].filter((text) => {
    const { left, right } = text.getBoundingClientRect()
    return shown(text) && (left < -1 || right > innerWidth + 1) && !scrollsSideways(text)
  })
  return [
    ...small.map((control) => `under 44 points: "${nameOf(control)}"`),
    ...cut.map((text) => `runs off the screen: "${nameOf(text)}"`),
  ]
}

export const auditLayout = (page) => page.evaluate(layoutProblems)

/** What axe finds serious or critical. */
export const auditAccess = async (page) => {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: [['[aria-hidden="true"]']] }, { resultTypes: ["violations"] }),
  )
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, "").slice(0, 200)}`),
    )
}
