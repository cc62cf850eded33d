import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { signedOut } from "store/session/slice"
import type { BusReminder } from "utils/transit/reminders"

export const MOST_FAVOURITE_STOPS = 10

type Rider = {
  favouriteStopIds: string[]
  reminders: Record<string, BusReminder>
  /** The import that the kept lines and stops came from. */
  timetableVersion?: string | null
}

const initialState: Rider = { favouriteStopIds: [], reminders: {} }

export const riderSlice = createSlice({
  name: "rider",
  initialState,
  reducers: {
    favouritesChanged: (state, { payload }: PayloadAction<string[]>) => {
      state.favouriteStopIds = payload
    },
    reminderSet: (state, { payload }: PayloadAction<BusReminder>) => {
      state.reminders[payload.id] = payload
    },
    reminderEnded: (state, { payload: id }: PayloadAction<string>) => {
      delete state.reminders[id]
    },
    timetableSeen: (state, { payload }: PayloadAction<string | null>) => {
      state.timetableVersion = payload
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
})

export const { favouritesChanged, reminderSet, reminderEnded, timetableSeen } = riderSlice.actions
