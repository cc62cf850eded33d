import { profileChangeSchema, userSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { changeProfile } from "./change.ts"
import { readProfile } from "./read.ts"
import { removeAccount } from "./remove.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/me",
      summary: "The caller's account",
      access: "signedIn",
      reply: userSchema,
    },
    ({ deps, caller }) => readProfile(deps.db, caller),
  ),
  endpoint(
    {
      method: "patch",
      path: "/me",
      summary: "Change the caller's profile, alerts or push token",
      access: "signedIn",
      body: profileChangeSchema,
      reply: userSchema,
    },
    ({ deps, caller, body }) => changeProfile(deps, caller, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/me",
      summary: "Delete the caller's account, and sign it out everywhere",
      access: "signedIn",
    },
    ({ deps, caller }) => removeAccount(deps, caller),
  ),
]
