import { createSelector } from "@reduxjs/toolkit"
import type { AppState } from "store"
import type { Draft } from "./draft"

/** The signed-in user's unsent requests, newest first. Signing out deletes them. */
export const selectOwnDrafts: (state: AppState) => Draft[] = createSelector(
  [(state: AppState) => state.drafts.all, (state: AppState) => state.session.user?.id],
  (drafts, userId) => drafts.filter(({ ownerId }) => ownerId === userId),
)

export const selectOwnDraft = (state: AppState, key: string): Draft | undefined =>
  selectOwnDrafts(state).find((draft) => draft.key === key)
