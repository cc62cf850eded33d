export type Option<Value> = { value: Value; label: string }

/** The props of every control that picks one of a few options. `label` names the group. */
export type Choice<Value> = {
  label: string
  options: readonly Option<Value>[]
  value: NoInfer<Value> | undefined | null
  onChange: (value: Value) => void
}
