import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Draft } from "./draft"

/** Newest first. They may belong to several users: read them through the selectors. */
const initialState: { all: Draft[] } = { all: [] }

type Change = Pick<Draft, "key"> & Partial<Pick<Draft, "uploaded" | "waiting">>

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    /** Keeps what was typed. What is already uploaded stays known. */
    draftWritten: ({ all }, { payload }: PayloadAction<Draft>) => {
      const draft = all.find(({ key }) => key === payload.key)
      if (draft) Object.assign(draft, { form: payload.form, waiting: false })
      else all.unshift(payload)
    },
    draftAdvanced: ({ all }, { payload }: PayloadAction<Change>) => {
      const draft = all.find(({ key }) => key === payload.key)
      if (draft) Object.assign(draft, payload)
    },
    draftRemoved: (state, { payload }: PayloadAction<Draft["key"]>) => {
      state.all = state.all.filter(({ key }) => key !== payload)
    },
  },
})

export const { draftWritten, draftAdvanced, draftRemoved } = draftsSlice.actions
