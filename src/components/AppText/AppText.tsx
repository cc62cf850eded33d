import clsx from "clsx"
import type { ReactElement } from "react"
import { Text, type TextProps } from "react-native"
import type { Tone } from "theme"

const WEIGHTS = {
  400: "font-regular",
  500: "font-medium",
  600: "font-semibold",
  700: "font-bold",
}

const VARIANTS = {
  figure: { size: "text-figure", weight: 700 },
  large: { size: "text-large", weight: 700 },
  section: { size: "text-section", weight: 600 },
  tab: { size: "text-tab", weight: 600 },
  header: { size: "text-header", weight: 600 },
  row: { size: "text-row", weight: 700 },
  body: { size: "text-body", weight: 400 },
  secondary: { size: "text-secondary", weight: 400 },
  caption: { size: "text-caption", weight: 400 },
} as const

const TONES: Record<Tone, string> = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  success: "text-success",
  warning: "text-warning",
  surface: "text-surface",
}

type Props = TextProps & {
  variant?: keyof typeof VARIANTS
  weight?: keyof typeof WEIGHTS
  tone?: Tone
}

const AppText = ({
  variant = "body",
  weight = VARIANTS[variant].weight,
  tone = "ink",
  className,
  ...props
}: Props): ReactElement => (
  <Text
    className={clsx(VARIANTS[variant].size, WEIGHTS[weight], TONES[tone], "max-w-full", className)}
    {...props}
  />
)

export default AppText
