/** One thing learned, as it is stored. Only the module that wrote `values` can read them. */
export type Lesson = { key: string; values: number[] }

/** All that has been learned about a town. It grows with the network, never with time. */
export type Experience = {
  /** Nothing if the lesson is unknown, or was stored with another layout. */
  recall: (key: string, length: number) => readonly number[] | undefined
  /** The lesson's values, to be changed in place. A new lesson is all zeros. */
  revise: (key: string, length: number) => number[]
  restore: (lessons: readonly Lesson[]) => void
  /** The lessons revised since the last call. */
  takeChanged: () => Lesson[]
}

export const createExperience = (saved: readonly Lesson[] = []): Experience => {
  const known = new Map<string, number[]>()
  const changed = new Map<string, number[]>()

  const recall = (key: string, length: number): number[] | undefined => {
    const values = known.get(key)
    return values?.length === length ? values : undefined
  }

  const restore: Experience["restore"] = (lessons) => {
    for (const { key, values } of lessons) {
      if (values.every(Number.isFinite)) known.set(key, [...values])
    }
  }

  restore(saved)
  return {
    recall,
    restore,
    revise: (key, length) => {
      const values = recall(key, length) ?? Array.from({ length }, () => 0)
      known.set(key, values)
      changed.set(key, values)
      return values
    },
    takeChanged: () => {
      const lessons = Array.from(changed, ([key, values]) => ({ key, values: [...values] }))
      changed.clear()
      return lessons
    },
  }
}
