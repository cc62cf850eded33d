import { requestKindSchema } from "@meydan/contracts"
import { useAppSelector } from "hooks/useStore"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useEffect, useState } from "react"
import { createEmptyDraft } from "store/drafts/draft"
import { selectOwnDrafts } from "store/drafts/selectors"
import DraftEditor from "./components/DraftEditor"

/** Opens the draft `draftKey`, else the latest unsent draft (of `kind`, if given), else a new one. */
const NewCivicRequestScreen = ({
  navigation,
  route,
}: ScreenProps<"NewCivicRequest">): ReactElement => {
  const ownerId = useUser()?.id ?? ""
  const drafts = useAppSelector(selectOwnDrafts)
  // A deep link can supply any string as `kind`.
  const kind = requestKindSchema.safeParse(route.params?.kind).data
  const [initialDraft, setInitialDraft] = useState(
    () =>
      drafts.find(({ key }) => key === route.params?.draftKey) ??
      drafts.find(({ waiting, form }) => !waiting && (!kind || form.kind === kind)) ??
      createEmptyDraft(ownerId, kind),
  )
  const draftKey = initialDraft.key

  // An expired session unmounts this screen. `draftKey` reopens the same draft after sign-in.
  useEffect(() => navigation.setParams({ draftKey }), [navigation, draftKey])

  return (
    <DraftEditor
      key={draftKey}
      start={initialDraft}
      onStartOver={() => setInitialDraft(createEmptyDraft(ownerId, kind))}
      onSent={({ id }) => navigation.isFocused() && navigation.replace("CivicRequest", { id })}
      onLeftWaiting={() => navigation.isFocused() && navigation.popTo("CivicRequests")}
    />
  )
}

export default NewCivicRequestScreen
