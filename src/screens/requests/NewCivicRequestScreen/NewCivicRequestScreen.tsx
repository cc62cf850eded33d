import { useAppSelector } from "hooks/useStore"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useEffect, useState } from "react"
import { blankDraft } from "store/drafts/draft"
import { selectOwnDrafts } from "store/drafts/selectors"
import DraftEditor from "./components/DraftEditor"

/** Opens the named draft, or else the latest unfinished one, or else a blank. */
const NewCivicRequestScreen = ({
  navigation,
  route,
}: ScreenProps<"NewCivicRequest">): ReactElement => {
  const ownerId = useUser()?.id ?? ""
  const drafts = useAppSelector(selectOwnDrafts)
  const [start, setStart] = useState(
    () =>
      drafts.find(({ key }) => key === route.params?.draftKey) ??
      drafts.find(({ waiting }) => !waiting) ??
      blankDraft(ownerId),
  )

  // An expired sign-in unmounts this screen. The route then leads its owner back to the same draft.
  useEffect(() => navigation.setParams({ draftKey: start.key }), [navigation, start.key])

  return (
    <DraftEditor
      key={start.key}
      start={start}
      onStartOver={() => setStart(blankDraft(ownerId))}
      onSent={({ id }) => navigation.isFocused() && navigation.replace("CivicRequest", { id })}
      onLeftWaiting={() => navigation.isFocused() && navigation.popTo("CivicRequests")}
    />
  )
}

export default NewCivicRequestScreen
