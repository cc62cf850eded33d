import type { ViewStyle } from "react-native"
import colors from "./colors.json"

export { colors }

export type Tone = "ink" | "muted" | "accent" | "success" | "warning" | "surface"

/** For components that take a style instead of classes. */
export const fonts = {
  regular: "Montserrat-Regular",
  medium: "Montserrat-Medium",
  semibold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
}

export const shadows = {
  pill: { boxShadow: "0 2px 4px rgba(0, 0, 0, 0.12)" },
  card: { boxShadow: "0 3px 8px rgba(0, 0, 0, 0.15)" },
  bar: { boxShadow: "0 -2px 6px rgba(0, 0, 0, 0.08)" },
} satisfies Record<string, ViewStyle>
