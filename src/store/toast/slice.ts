import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

/** With a `link`, tapping the toast opens that screen. */
type ToastMessage = { text: string; link?: string }

const initialState: { current: ToastMessage | null } = { current: null }

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<ToastMessage>) => ({ current: payload }),
    toastHidden: () => initialState,
  },
})

export const { toastShown, toastHidden } = toastSlice.actions
