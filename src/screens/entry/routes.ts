import type { Routes } from "navigation/route"
import SignInScreen from "./SignInScreen/SignInScreen"

export type EntryParams = { SignIn: { inviteCode?: string } | undefined }

export const entryRoutes: Routes<EntryParams> = {
  SignIn: { component: SignInScreen, path: "sign-in/:inviteCode?", modal: true },
}
