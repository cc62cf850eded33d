import {
  codeRequestSchema,
  refreshSchema,
  signedInSchema,
  tokensSchema,
  verificationSchema,
} from "@meydan/contracts"
import { clientIp } from "../../http/client-ip.ts"
import { endpoint } from "../../http/endpoint.ts"
import { sendCode } from "./send-code.ts"
import { closeSession, refreshSession } from "./sessions.ts"
import { signIn } from "./sign-in.ts"

export const endpoints = [
  endpoint(
    {
      method: "post",
      path: "/auth/code",
      summary: "Send a one-time code to a phone number or e-mail address",
      access: "public",
      body: codeRequestSchema,
    },
    ({ deps, body, language, c }) => sendCode(deps, body.address, language, clientIp(deps, c)),
  ),
  endpoint(
    {
      method: "post",
      path: "/auth/verify",
      summary: "Sign in with a one-time code, creating the account if it is new",
      access: "public",
      body: verificationSchema,
      reply: signedInSchema,
    },
    ({ deps, body, language }) => signIn(deps, body, language),
  ),
  endpoint(
    {
      method: "post",
      path: "/auth/refresh",
      summary: "Exchange a refresh token for new tokens",
      access: "public",
      body: refreshSchema,
      reply: tokensSchema,
    },
    ({ deps, body }) => refreshSession(deps, body.refreshToken),
  ),
  endpoint(
    {
      method: "post",
      path: "/auth/sign-out",
      summary: "End a sign-in and the pushes to its device",
      access: "public",
      body: refreshSchema,
    },
    ({ deps, body }) => closeSession(deps, body.refreshToken),
  ),
]
