import type { User } from "@meydan/contracts"
import { createSlice, isAnyOf } from "@reduxjs/toolkit"
import { accountApi } from "services/api/account"

const initialState: { user: User | null } = { user: null }

const { verifyCode, me, changeProfile } = accountApi.endpoints

/** Matches a completed sign-in. Its payload is the user. */
export const signedIn = verifyCode.matchFulfilled

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    /** The user chose to leave, so nothing of theirs may stay on the phone. */
    signedOut: () => initialState,
    /** The server ended the sign-in. Unsent work waits for the same user to return. */
    sessionExpired: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(signedIn, (_state, { payload }) => ({ user: payload }))
      .addMatcher(
        isAnyOf(me.matchFulfilled, changeProfile.matchFulfilled),
        (state, { payload }) => {
          // A late reply must not bring back a user who has signed out.
          if (state.user?.id === payload.id) Object.assign(state.user, payload)
        },
      ),
})

export const { signedOut, sessionExpired } = sessionSlice.actions
export const sessionEnded = isAnyOf(signedOut, sessionExpired)
