import type { Point } from "@meydan/contracts"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Permission } from "device/Device"

export type Whereabouts = { permission: Permission | null; point: Point | null }

const initialState: Whereabouts = { permission: null, point: null }

export const positionSlice = createSlice({
  name: "position",
  initialState,
  reducers: { located: (_state, { payload }: PayloadAction<Whereabouts>) => payload },
})

export const { located } = positionSlice.actions
