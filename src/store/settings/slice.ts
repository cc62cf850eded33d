import type { Language, Town } from "@meydan/contracts"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

type Settings = { language: Language | null; onboarded: boolean; town: Town | null }

const initialState: Settings = { language: null, onboarded: false, town: null }

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    languageChosen: (state, { payload }: PayloadAction<Language>) => {
      state.language = payload
    },
    onboardingFinished: (state) => {
      state.onboarded = true
    },
    townLearned: (state, { payload }: PayloadAction<Town>) => {
      state.town = payload
    },
  },
})

export const { languageChosen, onboardingFinished, townLearned } = settingsSlice.actions
