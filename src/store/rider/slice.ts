import { createSlice } from "@reduxjs/toolkit"

export const riderSlice = createSlice({ name: "rider", initialState: {}, reducers: {} })
