import type { ListedRequest, Page } from "@meydan/contracts"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import { useEffect } from "react"
import type { Draft } from "store/drafts/draft"
import { selectOwnDrafts } from "store/drafts/selectors"
import { draftRemoved } from "store/drafts/slice"

/** The user's drafts. One whose reply was lost goes as soon as the list shows what it became. */
export const useUnsentDrafts = (pages: Page<ListedRequest>[] = []): Draft[] => {
  const dispatch = useAppDispatch()
  const drafts = useAppSelector(selectOwnDrafts)
  const arrived = drafts.find(({ key }) =>
    pages.some(({ items }) => items.some(({ draftKey }) => draftKey === key)),
  )

  useEffect(() => {
    if (arrived) dispatch(draftRemoved(arrived.key))
  }, [arrived, dispatch])

  return drafts
}
