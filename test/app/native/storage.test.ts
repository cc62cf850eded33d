import { getRandomValues } from "node:crypto"
import { beforeEach, expect, it, vi } from "vitest"
import { openStorage } from "../../../src/device/native/storage"

const keychain = vi.hoisted(() => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth" },
  getGenericPassword: vi.fn(),
  setGenericPassword: vi.fn(),
}))
const mmkv = vi.hoisted(() => ({ createMMKV: vi.fn(), deleteMMKV: vi.fn() }))

vi.mock("expo-crypto", () => ({ getRandomValues }))
vi.mock("react-native-keychain", () => keychain)
vi.mock("react-native-mmkv", () => mmkv)

const options = { onReset: vi.fn(), onError: vi.fn() }
let storedKey, mmkvFile

beforeEach(() => {
  vi.resetAllMocks()
  storedKey = mmkvFile = undefined
  // The keychain resolves to `false` when it has no entry.
  keychain.getGenericPassword.mockImplementation(async () =>
    storedKey ? { password: storedKey } : false,
  )
  keychain.setGenericPassword.mockImplementation(async (_username, key) => (storedKey = key))
  mmkv.deleteMMKV.mockImplementation(() => (mmkvFile = undefined))
  mmkv.createMMKV.mockImplementation(({ encryptionKey }) => {
    const { values } = (mmkvFile ??= { encryptionKey, values: new Map() })
    if (mmkvFile.encryptionKey !== encryptionKey) throw new Error("Wrong encryptionKey")
    return {
      getString: (key) => values.get(key),
      set: (key, value) => void values.set(key, value),
      remove: (key) => values.delete(key),
    }
  })
})

const saveDraft = async () => (await openStorage(options)).set("draft", "Broken lamp")

const readDraftAfterRestart = async () => (await openStorage(options)).get("draft")

it("encrypts with AES-256 under the key in the keychain", async () => {
  await openStorage(options)
  expect(mmkv.createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: storedKey, encryptionType: "AES-256" }),
  )
})

it("generates a key of MMKV's maximum length, 32 bytes", async () => {
  await openStorage(options)
  expect(Buffer.byteLength(storedKey)).toBe(32)
})

it("generates a different key for each installation", async () => {
  await openStorage(options)
  const firstKey = storedKey
  storedKey = undefined
  await openStorage(options)
  expect(storedKey).not.toBe(firstKey)
})

it("stores the key on this device only, with no biometric prompt", async () => {
  await openStorage(options)
  expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  })
})

it("keeps values across a restart", async () => {
  await saveDraft()
  expect(await readDraftAfterRestart()).toBe("Broken lamp")
})

it("keeps values after one failed keychain read", async () => {
  await saveDraft()
  keychain.getGenericPassword.mockRejectedValueOnce(new Error("E_KEYSTORE_ACCESS_ERROR"))
  expect(await readDraftAfterRestart()).toBe("Broken lamp")
})

it("starts empty when the data was restored without its key", async () => {
  await saveDraft()
  storedKey = undefined
  expect(await readDraftAfterRestart()).toBeUndefined()
})

it("calls onReset only when it creates a key", async () => {
  await openStorage(options)
  await openStorage(options)
  expect(options.onReset).toHaveBeenCalledOnce()
})

it.each(["getGenericPassword", "setGenericPassword"])(
  "opens and reports the error when %s always fails",
  async (method) => {
    const error = new Error("E_CRYPTO_FAILED")
    keychain[method].mockRejectedValue(error)
    await openStorage(options)
    expect(options.onError).toHaveBeenCalledExactlyOnceWith(error)
  },
)
