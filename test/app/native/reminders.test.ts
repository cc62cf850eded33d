import { existsSync } from "node:fs"
import { beforeEach, expect, it, vi } from "vitest"
import { scheduleReminder } from "../../../src/device/native/reminders"

const notifee = vi.hoisted(() => ({ createChannel: vi.fn(), createTriggerNotification: vi.fn() }))

vi.mock("react-native-notify-kit", () => ({
  default: notifee,
  AndroidImportance: { HIGH: 4 },
  TriggerType: { TIMESTAMP: 0 },
}))

const scheduleTestReminder = async (at = new Date("2099-01-01T08:00:00Z")) => {
  await scheduleReminder({ id: "stop-7", at, title: "Ç1", body: "İskele", link: "buses?stopId=7" })
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall
  return { notification, trigger }
}

beforeEach(() => void vi.resetAllMocks())

it("triggers at the reminder's time", async () => {
  const { trigger } = await scheduleTestReminder()
  expect(trigger).toEqual({ type: 0, timestamp: Date.parse("2099-01-01T08:00:00Z") })
})

it("passes the id that replaces an earlier trigger, and the link that a tap opens", async () => {
  const { notification } = await scheduleTestReminder()
  expect(notification).toMatchObject({ id: "stop-7", data: { link: "buses?stopId=7" } })
})

it("moves a past time into the future, which the library requires", async () => {
  const startedAt = Date.now()
  const { trigger } = await scheduleTestReminder(new Date(0))
  expect(trigger.timestamp).toBeGreaterThan(startedAt)
})

it("creates the high-importance Android channel that it posts to", async () => {
  const { notification } = await scheduleTestReminder()
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification.android.channelId, importance: 4 }),
  )
})

it("names an icon that the Android project contains", async () => {
  const { smallIcon } = (await scheduleTestReminder()).notification.android
  expect(existsSync(`android/app/src/main/res/drawable/${smallIcon}.xml`)).toBe(true)
})
