/** Works something out once for each source, such as a timetable, and lets it go with the source. */
export const derived = <Source extends object, Value extends object>(
  derive: (source: Source) => Value,
): ((source: Source) => Value) => {
  const values = new WeakMap<Source, Value>()
  return (source) => {
    let value = values.get(source)
    if (!value) values.set(source, (value = derive(source)))
    return value
  }
}
