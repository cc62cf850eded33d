import { expect, it, vi } from "vitest"
import { openUrl, shareText } from "../../../src/device/native/externalApps"

const Linking = vi.hoisted(() => ({
  openURL: () => Promise.reject(new Error("Unable to open URL")),
  canOpenURL: vi.fn(),
}))

vi.mock("react-native", () => ({ Linking }))
vi.mock("react-native-share", () => ({
  // The user dismisses the share sheet.
  default: {
    open: async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error("User did not share")
    },
  },
}))

it("resolves when the share sheet is dismissed", async () => {
  await expect(shareText("Invite")).resolves.toBeUndefined()
})

it("resolves when the call prompt is cancelled", async () => {
  Linking.canOpenURL.mockResolvedValue(true)
  await expect(openUrl("tel:+902860000000")).resolves.toBeUndefined()
})

it("rejects when no app can open the URL", async () => {
  Linking.canOpenURL.mockResolvedValue(false)
  await expect(openUrl("tel:+902860000000")).rejects.toThrow("Unable to open URL")
})
