import { beforeEach, expect, it, vi } from "vitest"

const reactNative = vi.hoisted(() => ({ Platform: { OS: "" }, Alert: { alert: vi.fn() } }))
const library = vi.hoisted(() => ({
  PERMISSIONS: {
    IOS: { LOCATION_WHEN_IN_USE: "whenInUse" },
    ANDROID: { ACCESS_FINE_LOCATION: "fine", ACCESS_COARSE_LOCATION: "coarse" },
  },
  checkMultiple: vi.fn(async (names) => Object.fromEntries(names.map((name) => [name, "denied"]))),
  requestMultiple: vi.fn(),
  requestNotifications: vi.fn(async () => ({ status: "granted" })),
  canScheduleExactAlarms: vi.fn(async () => false),
  openSettings: vi.fn(),
}))

vi.mock("react-native", () => reactNative)
vi.mock("react-native-permissions", () => library)
vi.mock("../../../src/locales/i18n", () => ({ default: { t: (key) => key } }))

const importPermissions = (platform) => {
  reactNative.Platform.OS = platform
  return import("../../../src/device/native/permissions")
}

beforeEach(() => void vi.resetAllMocks().resetModules())

it.each([
  ["android", { fine: "granted", coarse: "granted" }, "granted"],
  ["android", { fine: "blocked", coarse: "granted" }, "granted"],
  ["android", { fine: "denied", coarse: "denied" }, "denied"],
  ["android", { fine: "blocked", coarse: "blocked" }, "blocked"],
  ["ios", { whenInUse: "granted" }, "granted"],
  ["ios", { whenInUse: "blocked" }, "blocked"],
  ["ios", { whenInUse: "unavailable" }, "blocked"],
])("maps the %s location statuses %o to %s", async (platform, statuses, expected) => {
  library.requestMultiple.mockImplementation(async (names) =>
    Object.fromEntries(names.map((name) => [name, statuses[name]])),
  )
  const { requestLocationPermission } = await importPermissions(platform)
  expect(await requestLocationPermission()).toBe(expected)
})

it("does not prompt again after approximate location was granted", async () => {
  library.checkMultiple.mockResolvedValue({ fine: "denied", coarse: "granted" })
  const { requestLocationPermission } = await importPermissions("android")
  await requestLocationPermission()
  expect(library.requestMultiple).not.toHaveBeenCalled()
})

it("reports notifications that are permanently denied as blocked", async () => {
  library.requestNotifications.mockResolvedValue({ status: "blocked" })
  const { requestReminderPermission } = await importPermissions("android")
  expect(await requestReminderPermission()).toBe("blocked")
})

it.each([
  { platform: "android", exactAlarms: false, expected: 1 },
  { platform: "android", exactAlarms: true, expected: 0 },
  { platform: "ios", exactAlarms: false, expected: 0 },
])(
  "shows $expected exact-alarm prompts for two reminders on $platform, access $exactAlarms",
  async ({ platform, exactAlarms, expected }) => {
    library.canScheduleExactAlarms.mockResolvedValue(exactAlarms)
    const { requestReminderPermission } = await importPermissions(platform)
    await requestReminderPermission()
    await requestReminderPermission()
    expect(reactNative.Alert.alert).toHaveBeenCalledTimes(expected)
  },
)
