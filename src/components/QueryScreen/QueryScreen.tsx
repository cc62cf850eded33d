import QueryView, { type QueryState } from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import type { ReactElement } from "react"
import { failureOf } from "services/failure"

type Props<Data> = {
  /** Heads the screen while there is nothing else to show. */
  title: string
  query: QueryState<Data>
  children: (data: Data) => ReactElement
}

/** For a screen whose very frame needs the answer: it keeps a way back while that loads or fails. */
const QueryScreen = <Data,>({ title, query, children }: Props<Data>): ReactElement => {
  const gone = query.error !== undefined && failureOf(query.error).code === "not_found"
  if (query.currentData !== undefined && !gone) return children(query.currentData)
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  )
}

export default QueryScreen
