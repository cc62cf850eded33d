import type { Routes } from "navigation/route"
import GuideScreen from "./GuideScreen/GuideScreen"
import PlaceEditorScreen from "./PlaceEditorScreen/PlaceEditorScreen"
import PlaceScreen from "./PlaceScreen/PlaceScreen"
import StaffPlacesScreen from "./StaffPlacesScreen/StaffPlacesScreen"

export type GuideParams = {
  Guide: undefined
  Place: { id: string }
  StaffPlaces: undefined
  PlaceEditor: { id: string } | undefined
}

const access = { for: "staff", title: "guide_staff_title" } as const

export const guideRoutes: Routes<GuideParams> = {
  Guide: { component: GuideScreen, path: "guide" },
  Place: { component: PlaceScreen, path: "places/:id" },
  StaffPlaces: { component: StaffPlacesScreen, path: "staff/places", access },
  PlaceEditor: { component: PlaceEditorScreen, access },
}
