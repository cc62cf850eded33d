import { CommonActions, getStateFromPath, type NavigationAction } from "@react-navigation/native"
import { routes } from "./routes"
import { tabs } from "./tabs"

const screens = Object.fromEntries(
  Object.entries({ ...tabs, ...routes }).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  ),
)

const destinationOf = (path: string): { name: string; params?: object } | undefined => {
  try {
    return getStateFromPath(path, { screens })?.routes[0]
  } catch {
    // Anyone can write a link, and one with a broken escape names no screen.
    return undefined
  }
}

/** What to dispatch for `meydan://blood/123` or `blood/123`; nothing for an unknown link. */
export const actionForLink = (link: string): NavigationAction | undefined => {
  const destination = destinationOf(link.replace(/^meydan:\/\//i, ""))
  if (!destination) return undefined
  const { name, params } = destination
  return name in tabs
    ? CommonActions.navigate("Main", { screen: name, params }, { pop: true })
    : CommonActions.navigate(name, params)
}
