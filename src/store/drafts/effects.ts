import { isAnyOf } from "@reduxjs/toolkit"
import type { KeptPhoto } from "device/Device"
import type { AppState, Listen } from "store"
import { signedOut } from "store/session/slice"
import { selectOwnDrafts } from "./selectors"
import { draftRemoved, draftWritten } from "./slice"

const photosIn = (state: AppState): KeptPhoto[] =>
  state.drafts.all.flatMap(({ form }) => form.photos)

export const draftsEffects = (listen: Listen): void => {
  // A photo's file lives exactly as long as a draft shows it.
  listen({
    matcher: isAnyOf(draftWritten, draftRemoved),
    effect: (_action, store) => {
      const shown = photosIn(store.getState())
      for (const photo of photosIn(store.getOriginalState())) {
        if (!shown.includes(photo)) store.extra.device.photos.discard(photo)
      }
    },
  })

  listen({
    actionCreator: signedOut,
    effect: (_action, store) => {
      const drafts = selectOwnDrafts(store.getOriginalState())
      for (const { key } of drafts) store.dispatch(draftRemoved(key))
    },
  })
}
