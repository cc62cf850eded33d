import { api } from "services/api/base"
import type { Listen, Thunk } from "store"
import { sessionEnded, signedIn, signedOut } from "./slice"

/** Asks again for every tagged answer that is in use. */
export const refreshEverything: Thunk = (dispatch, getState) => {
  dispatch(api.util.invalidateTags(Object.keys(getState().api.provided.tags) as never[]))
}

export const sessionEffects = (listen: Listen): void => {
  listen({ matcher: signedIn, effect: (_action, { dispatch }) => dispatch(refreshEverything) })
  listen({ actionCreator: signedOut, effect: (_action, { extra }) => extra.client.signOut() })
  listen({
    matcher: sessionEnded,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  })
}
