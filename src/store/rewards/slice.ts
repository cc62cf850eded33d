import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { signedOut } from "store/session/slice"

const initialState = { isStreakReminderEnabled: false }

export const rewardsSlice = createSlice({
  name: "rewards",
  initialState,
  reducers: {
    streakReminderToggled: (state, { payload }: PayloadAction<boolean>) => {
      state.isStreakReminderEnabled = payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
  },
})

export const { streakReminderToggled } = rewardsSlice.actions
