import { beforeEach, expect, it, vi } from "vitest"

const EventType = vi.hoisted(() => ({ DISMISSED: 0, PRESS: 1, DELIVERED: 3 }))
const Linking = vi.hoisted(() => ({
  addEventListener: vi.fn(),
  getInitialURL: vi.fn(async () => null),
}))
const notifee = vi.hoisted(() => ({
  onForegroundEvent: vi.fn(),
  onBackgroundEvent: vi.fn(),
  setNotificationConfig: vi.fn(),
  getInitialNotification: vi.fn(async () => null),
}))

vi.mock("react-native", () => ({ Linking }))
vi.mock("react-native-notify-kit", () => ({ default: notifee, EventType }))

const LINK = "buses?stopId=7"
const notification = { data: { link: LINK } }
let links

const collectLinks = () => {
  const received = []
  links.subscribeToLinks((link) => received.push(link))
  return received
}

const emitNotificationEvent = (handlerName, type) =>
  notifee[handlerName].mock.lastCall[0]({ type, detail: { notification } })

beforeEach(async () => {
  vi.resetAllMocks().resetModules()
  links = await import("../../../src/device/native/links")
  links.startLinkListeners()
})

it("delivers a URL opened while the app is running", () => {
  const received = collectLinks()
  Linking.addEventListener.mock.lastCall[1]({ url: "meydan://blood" })
  expect(received).toEqual(["meydan://blood"])
})

it.each(["onForegroundEvent", "onBackgroundEvent"])("delivers a reminder tap from %s", (name) => {
  const received = collectLinks()
  emitNotificationEvent(name, EventType.PRESS)
  expect(received).toEqual([LINK])
})

it.each(["DELIVERED", "DISMISSED"])("ignores a reminder's %s event", (typeName) => {
  const received = collectLinks()
  emitNotificationEvent("onBackgroundEvent", EventType[typeName])
  expect(received).toEqual([])
})

it("holds the launch URL until the navigator subscribes", async () => {
  Linking.getInitialURL.mockResolvedValue("meydan://blood")
  await links.loadLaunchLink()
  expect(collectLinks()).toEqual(["meydan://blood"])
})

it("delivers the reminder that cold-started the app", async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification })
  await links.loadLaunchLink()
  expect(collectLinks()).toEqual([LINK])
})

it("delivers a cold-start tap once when the library also reports it as an event", async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification })
  emitNotificationEvent("onBackgroundEvent", EventType.PRESS)
  await links.loadLaunchLink()
  expect(collectLinks()).toEqual([LINK])
})

it("does not replay the launch URL to a navigator restarted after a crash", async () => {
  Linking.getInitialURL.mockResolvedValue("meydan://blood")
  await links.loadLaunchLink()
  const unsubscribe = links.subscribeToLinks(vi.fn())
  unsubscribe()
  expect(collectLinks()).toEqual([])
})
