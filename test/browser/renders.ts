/** Runs in the page. React reports each commit to this hook, as it does to its own DevTools. */
const listenToReact = () => {
  const COMPONENT_TAGS = [0, 1, 11, 15]
  const PERFORMED_WORK = 1
  window.renders = []

  const visit = (fiber) => {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK) {
      const { id, look, view } = fiber.memoizedProps
      window.renders.push(look && view ? (id ?? "marker picture") : "other")
    }
    if (fiber.child === fiber.alternate?.child) return
    for (let child = fiber.child; child; child = child.sibling) visit(child)
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => visit(root.current),
  }
}

/** Pass this to `phone()` as `prepare`. */
export const countRenders = (page) => page.addInitScript(listenToReact)

/** An entry for each component rendered since the last call: a marker's id, "marker picture" or "other". */
export const takeRenders = (page) => page.evaluate(() => window.renders.splice(0))
