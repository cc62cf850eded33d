import type { Tokens } from "@meydan/contracts"
import type { Device } from "device/Device"
import { randomUUID } from "expo-crypto"

const KEY = "credentials"

type Credentials = {
  installId: string
  tokens?: Tokens
  /** Refresh tokens of sign-outs that the server has yet to hear of. */
  retired: string[]
}

type Vault = {
  installId: string
  tokens: () => Tokens | undefined
  keepTokens: (tokens: Tokens | undefined) => void
  retireTokens: () => void
  retired: () => string[]
  forgetRetired: (refreshToken: string) => void
}

/** Secrets live in the device's encrypted storage, apart from the Redux state. */
export const createVault = (storage: Device["storage"]): Vault => {
  const stored = storage.get(KEY)
  let held: Credentials = stored
    ? (JSON.parse(stored) as Credentials)
    : { installId: randomUUID(), retired: [] }

  const keep = (change: Partial<Credentials>): void => {
    held = { ...held, ...change }
    storage.set(KEY, JSON.stringify(held))
  }
  keep({})

  return {
    installId: held.installId,
    tokens: () => held.tokens,
    keepTokens: (tokens) => keep({ tokens }),
    retireTokens: () => {
      if (!held.tokens) return
      keep({ tokens: undefined, retired: [...held.retired, held.tokens.refreshToken] })
    },
    retired: () => held.retired,
    forgetRetired: (told) => keep({ retired: held.retired.filter((token) => token !== told) }),
  }
}
