import type { Line } from "@meydan/contracts"
import type { LineLook } from "components/LineBadge/LineBadge"
import { colors } from "theme"

export const STALE_LOOK = { colour: colors.outline, textColour: colors.charcoal }

/** A feed may name a line that the timetable lacks, or none. Its bus is still worth showing. */
export const lookOfLine = (lines: readonly Line[] | undefined, lineId: string | null): LineLook =>
  lines?.find(({ id }) => id === lineId) ?? {
    name: lineId ?? "?",
    colour: colors.charcoal,
    textColour: colors.surface,
  }
