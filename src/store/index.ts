import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from "@reduxjs/toolkit"
import type { Device } from "device/Device"
import { type Persistor, persistStore } from "redux-persist"
import { api } from "services/api/base"
import { createClient } from "services/client"
import type { Services } from "services/context"
import { draftsEffects } from "./drafts/effects"
import { restoreOnFailure } from "./offline/fallback"
import { keepAnswers } from "./offline/slice"
import { createRootReducer } from "./reducer"
import { riderEffects } from "./rider/effects"
import { sessionEffects } from "./session/effects"
import { sessionExpired } from "./session/slice"

export type AppState = ReturnType<ReturnType<typeof createRootReducer>>
export type Dispatch = ThunkDispatch<AppState, Services, UnknownAction>
export type Thunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>
export type Listen = TypedStartListening<AppState, Dispatch, Services>

export type Core = {
  store: Store<AppState> & { dispatch: Dispatch }
  persistor: Persistor
  services: Services
}

export const createCore = (device: Device): Core => {
  const client = createClient(device, () => store.dispatch(sessionExpired()))
  const services: Services = { device, client }
  const effects = createListenerMiddleware<AppState, Dispatch, Services>({ extra: services })
  for (const add of [sessionEffects, draftsEffects, riderEffects]) add(effects.startListening)

  const store: Core["store"] = configureStore({
    reducer: createRootReducer(device),
    // The development checks walk the whole state at each action: too slow with a town's stops in it.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(effects.middleware)
        .concat(api.middleware, keepAnswers, restoreOnFailure),
  })
  return { store, services, persistor: persistStore(store) }
}
