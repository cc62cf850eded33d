import type { CodeRequest, ProfileChange, SignedIn, User, Verification } from "@meydan/contracts"
import type { Services } from "services/context"
import { api } from "./base"

/** Invalidate `Me` after anything that changes the user's points or role. */
export const accountApi = api.enhanceEndpoints({ addTagTypes: ["Me"] }).injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation<void, CodeRequest>({
      query: (data) => ({ method: "post", url: "/auth/code", data }),
    }),
    verifyCode: build.mutation<User, Verification>({
      // The tokens go straight to the client, so that they are never part of the state.
      queryFn: async (data, { extra }, _options, send) => {
        const result = await send({ method: "post", url: "/auth/verify", data })
        if (result.error) return { error: result.error }
        const { client } = extra as Services
        const signedIn = result.data as SignedIn
        client.signIn(signedIn)
        return { data: signedIn.user }
      },
    }),
    removeAccount: build.mutation<void, void>({ query: () => ({ method: "delete", url: "/me" }) }),
    me: build.query<User, void>({ query: () => "/me", providesTags: ["Me"] }),
    changeProfile: build.mutation<User, ProfileChange>({
      query: (data) => ({ method: "patch", url: "/me", data }),
    }),
  }),
})

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useMeQuery,
  useChangeProfileMutation,
  useRemoveAccountMutation,
} = accountApi
