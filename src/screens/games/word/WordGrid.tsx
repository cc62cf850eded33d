import { WORD_LENGTH, WORD_TRIES, type WordBoard } from "@meydan/contracts"
import { type ReactElement, useState } from "react"
import { type LayoutRectangle, View } from "react-native"
import WordRow from "./WordRow"

const TILE = { minSize: 24, maxSize: 62, gap: 6 }

const computeTileSize = ({ width, height }: LayoutRectangle): number => {
  const availableSize = Math.floor(Math.min(width / WORD_LENGTH, height / WORD_TRIES)) - TILE.gap
  return Math.max(TILE.minSize, Math.min(TILE.maxSize, availableSize))
}

type Props = { board: WordBoard; draftWord: string; rejectionCount: number }

/** One row per attempt, with tiles sized to the space above the keyboard. */
const WordGrid = ({
  board: { guesses, language },
  draftWord,
  rejectionCount,
}: Props): ReactElement => {
  const [tileSize, setTileSize] = useState(0)
  const rows = [...guesses, { word: draftWord, rejectionCount }]

  return (
    <View
      className="mx-4 flex-1 justify-center gap-1.5"
      onLayout={({ nativeEvent }) => setTileSize(computeTileSize(nativeEvent.layout))}
    >
      {tileSize > 0 &&
        Array.from({ length: WORD_TRIES }, (_, index) => (
          <WordRow key={index} word="" {...rows[index]} language={language} tileSize={tileSize} />
        ))}
    </View>
  )
}

export default WordGrid
