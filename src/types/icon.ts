import type { LucideIcon } from "lucide-react-native"

/** Import each from `lucide-react-native/icons/<name>`: the package's index holds all of them. */
export type Icon = LucideIcon
