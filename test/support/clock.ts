/** A clock that tests set. It stands still unless `running`. */
export const testClock = (start, { running = false } = {}) => {
  const ticks = () => (running ? Date.now() : 0)
  let offset = new Date(start).getTime() - ticks()
  return {
    now: () => new Date(offset + ticks()),
    set: (instant) => void (offset = new Date(instant).getTime() - ticks()),
    advance: (milliseconds) => void (offset += milliseconds),
  }
}
