import type { StreetKind } from "../streets/model.ts"
import type { OsmTags } from "./elements.ts"

/** The walkable values of `highway`. Trunk roads are included: many are a town's main street. */
const STREET_KINDS = new Map<string, StreetKind>([
  ["trunk", "avenue"],
  ["trunk_link", "avenue"],
  ["primary", "avenue"],
  ["primary_link", "avenue"],
  ["secondary", "avenue"],
  ["secondary_link", "avenue"],
  ["tertiary", "street"],
  ["tertiary_link", "street"],
  ["unclassified", "street"],
  ["residential", "street"],
  ["living_street", "street"],
  ["service", "street"],
  ["road", "street"],
  ["track", "street"],
  ["pedestrian", "path"],
  ["footway", "path"],
  ["path", "path"],
  ["cycleway", "path"],
  ["bridleway", "path"],
  ["corridor", "path"],
  ["platform", "path"],
  ["steps", "steps"],
])

const CLOSED_ACCESS_VALUES = ["no", "private", "military"]

/** Returns `undefined` for a way that pedestrians cannot use. `foot` overrides `access`. */
export const getStreetKind = (tags: OsmTags): StreetKind | undefined => {
  if (CLOSED_ACCESS_VALUES.includes(tags.foot ?? tags.access ?? "")) return undefined
  return tags.route === "ferry" ? "ferry" : STREET_KINDS.get(tags.highway ?? "")
}

/** Falls back to the road number, then to an empty string. */
export const getStreetName = (tags: OsmTags): string =>
  (tags.name ?? tags.ref ?? "").trim().normalize()
