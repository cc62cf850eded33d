import clsx from "clsx"
import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"

/** The base of every control: a role, room for a thumb, and a sign that it was pressed. */
const Tap = ({ className, role = "button", ...props }: PressableProps): ReactElement => (
  <Pressable
    role={role}
    className={clsx(
      "min-w-11 active:opacity-60",
      !className?.includes("min-h-") && "min-h-11",
      className,
    )}
    {...props}
  />
)

export default Tap
