import { expect, it, vi } from "vitest"
import { subscribeToNetwork } from "../../../src/device/native/network"

const AppState = vi.hoisted(() => ({ addEventListener: vi.fn() }))
const netInfo = vi.hoisted(() => ({
  configure: vi.fn(),
  addEventListener: vi.fn(),
  refresh: vi.fn(),
}))

vi.mock("react-native", () => ({ AppState }))
vi.mock("@react-native-community/netinfo", () => ({ default: netInfo }))

it.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected %s to online %s", (isConnected, expected) => {
  const listener = vi.fn()
  subscribeToNetwork(listener)
  netInfo.addEventListener.mock.lastCall[0]({ isConnected })
  expect(listener).toHaveBeenCalledWith(expected)
})

it("refreshes the state when the app returns to the foreground", () => {
  subscribeToNetwork(vi.fn())
  AppState.addEventListener.mock.lastCall[1]("active")
  expect(netInfo.refresh).toHaveBeenCalledOnce()
})

it("disables NetInfo's requests to a third-party reachability URL", () => {
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})
