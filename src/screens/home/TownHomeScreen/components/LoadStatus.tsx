import QueryView from "components/QueryView/QueryView"
import { useAppDispatch } from "hooks/useStore"
import type { ReactElement } from "react"
import { useStoriesQuery } from "services/api/stories"
import { refreshEverything } from "store/session/effects"

/** Home's sections render nothing without data, so the stories query reports loading and errors for all. */
const LoadStatus = (): ReactElement => {
  const dispatch = useAppDispatch()
  const query = { ...useStoriesQuery(), refetch: () => dispatch(refreshEverything) }
  return (
    <QueryView query={query} skeleton="cards">
      {() => null}
    </QueryView>
  )
}

export default LoadStatus
