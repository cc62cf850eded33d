import type { Device } from "device/Device"
import { getRandomValues } from "expo-crypto"
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"
import { createMMKV, deleteMMKV } from "react-native-mmkv"

const STORAGE_ID = "meydan"
const KEYCHAIN_SERVICE = "meydan.storage-key"

/** MMKV takes an AES-256 key as a string of at most 32 bytes, so each character is one ASCII byte. */
const KEY_LENGTH = 32
const KEY_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_"

const generateKey = (): string =>
  Array.from(getRandomValues(new Uint8Array(KEY_LENGTH)), (byte) =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join("")

const readKey = async (): Promise<string | undefined> => {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE })
  return credentials ? credentials.password : undefined
}

const writeKey = async (key: string): Promise<void> => {
  await setGenericPassword(STORAGE_ID, key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  })
}

type Options = {
  /** Called when the storage starts empty under a new key. */
  onReset: () => void
  /** Receives keychain errors. They never stop the app from starting. */
  onError: (error: unknown) => void
}

/** Deletes the data, which is unreadable without its key, and returns a new key. */
const resetStorage = async ({ onReset, onError }: Options): Promise<string> => {
  deleteMMKV(STORAGE_ID)
  onReset()
  const key = generateKey()
  await writeKey(key).catch(onError)
  return key
}

export const openStorage = async (options: Options): Promise<Device["storage"]> => {
  // One retry, so that a transient Keystore error does not cost the user their sign-in and drafts.
  const storedKey = await readKey().catch(readKey).catch(options.onError)
  const encryptionKey = storedKey ?? (await resetStorage(options))
  const mmkv = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: "AES-256" })
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  }
}
