import type { LetterMark, WordBoard } from "@meydan/contracts"

const MARKS_BY_PRIORITY: LetterMark[] = ["placed", "elsewhere", "absent"]

/** The highest-priority mark that `letter` has in `guesses`, or undefined if it is unused. */
export const getBestMark = (
  letter: string,
  guesses: WordBoard["guesses"],
): LetterMark | undefined => {
  const letterMarks = guesses.flatMap(({ word, marks }) =>
    marks.filter((_, index) => word[index] === letter),
  )
  return MARKS_BY_PRIORITY.find((mark) => letterMarks.includes(mark))
}
