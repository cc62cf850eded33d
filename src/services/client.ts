import { SECOND, type Tokens } from "@meydan/contracts"
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from "axios"
import type { Device } from "device/Device"
import i18n from "locales/i18n"
import { restoreClockOffset, updateClockOffset } from "./serverClock"
import { createVault } from "./vault"

export const REQUEST_TIMEOUT_MS = 15 * SECOND

export type Client = {
  /** Sends a call with the access token. On a 401 it refreshes the token and tries once more. */
  send: <Reply>(config: AxiosRequestConfig) => Promise<AxiosResponse<Reply>>
  holdsTokens: () => boolean
  signIn: (tokens: Tokens) => void
  signOut: () => void
  /** Tells the server of sign-outs that it has not yet heard of. */
  reportSignOuts: () => Promise<void>
}

const isUnauthorised = (error: unknown): boolean =>
  isAxiosError(error) && error.response?.status === 401

export const createClient = (device: Device, onSessionExpired: () => void): Client => {
  restoreClockOffset(device.storage)
  const vault = createVault(device.storage)
  const http = axios.create({ baseURL: device.apiUrl, timeout: REQUEST_TIMEOUT_MS })
  let refreshing: Promise<void> | undefined

  const sendAs = async <Reply>(
    tokens: Tokens | undefined,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Reply>> => {
    const sentAt = Date.now()
    const response = await http.request<Reply>({
      ...config,
      headers: {
        "Accept-Language": i18n.language,
        "X-Install-Id": vault.installId,
        Authorization: tokens && `Bearer ${tokens.accessToken}`,
        ...(config.headers as Record<string, string> | undefined),
      },
    })
    updateClockOffset(device.storage, response.headers.date, sentAt)
    return response
  }

  const post = <Reply>(url: string, refreshToken: string): Promise<AxiosResponse<Reply>> =>
    sendAs<Reply>(undefined, { method: "post", url, data: { refreshToken } })

  // Only a refusal ends the sign-in: a lost connection leaves the tokens for the next try.
  const refresh = async ({ refreshToken }: Tokens): Promise<void> => {
    const stillCurrent = (): boolean => vault.tokens()?.refreshToken === refreshToken
    try {
      const { data } = await post<Tokens>("/auth/refresh", refreshToken)
      if (stillCurrent()) vault.keepTokens(data)
    } catch (error) {
      if (isUnauthorised(error) && stillCurrent()) {
        vault.keepTokens(undefined)
        onSessionExpired()
      }
      throw error
    } finally {
      refreshing = undefined
    }
  }

  let signIns = 0

  const send = async <Reply>(config: AxiosRequestConfig): Promise<AxiosResponse<Reply>> => {
    const tokens = vault.tokens()
    const signIn = signIns
    try {
      return await sendAs<Reply>(tokens, config)
    } catch (error) {
      if (!tokens || !isUnauthorised(error)) throw error
      if (vault.tokens() === tokens) await (refreshing ??= refresh(tokens))
      // One user's call is never repeated in the name of the next.
      if (signIn !== signIns) throw error
      return sendAs<Reply>(vault.tokens(), config)
    }
  }

  const reportSignOuts = async (): Promise<void> => {
    await Promise.allSettled(
      vault.retired().map(async (refreshToken) => {
        await post("/auth/sign-out", refreshToken)
        vault.forgetRetired(refreshToken)
      }),
    )
  }

  return {
    send,
    reportSignOuts,
    holdsTokens: () => vault.tokens() !== undefined,
    signIn: ({ accessToken, refreshToken }) => {
      signIns += 1
      vault.retireTokens()
      vault.keepTokens({ accessToken, refreshToken })
    },
    signOut: () => {
      vault.retireTokens()
      void reportSignOuts()
    },
  }
}
