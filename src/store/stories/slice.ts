import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

/** Far more stories than a day holds, so only those long gone are forgotten. */
const MOST_REMEMBERED = 200

const initialState: { seen: string[] } = { seen: [] }

export const storiesSlice = createSlice({
  name: "stories",
  initialState,
  reducers: {
    storySeen: (state, { payload: id }: PayloadAction<string>) => {
      if (!state.seen.includes(id)) state.seen = [id, ...state.seen].slice(0, MOST_REMEMBERED)
    },
  },
})

export const { storySeen } = storiesSlice.actions
