import { combineReducers } from "@reduxjs/toolkit"
import type { Device } from "device/Device"
import { api } from "services/api/base"
import { draftsSlice } from "./drafts/slice"
import { offlineSlice } from "./offline/slice"
import { persisted } from "./persistence"
import { positionSlice } from "./position/slice"
import { rewardsSlice } from "./rewards/slice"
import { riderSlice } from "./rider/slice"
import { sessionSlice } from "./session/slice"
import { settingsSlice } from "./settings/slice"
import { storiesSlice } from "./stories/slice"
import { toastSlice } from "./toast/slice"

export const createRootReducer = (device: Device) =>
  combineReducers({
    api: api.reducer,
    position: positionSlice.reducer,
    toast: toastSlice.reducer,
    session: persisted(device, sessionSlice),
    settings: persisted(device, settingsSlice),
    offline: persisted(device, offlineSlice),
    drafts: persisted(device, draftsSlice),
    rewards: persisted(device, rewardsSlice),
    rider: persisted(device, riderSlice),
    stories: persisted(device, storiesSlice),
  })
