import type { CivicRequest } from "@meydan/contracts"
import { useState } from "react"
import { useSendDraftMutation } from "services/api/drafts"

type DraftSending = {
  send: () => Promise<CivicRequest>
  /** Also while another screen is sending the same draft. */
  sending: boolean
  /** The share of the photos that has gone, while this screen is the one sending. */
  progress: number | undefined
  error: unknown
}

export const useDraftSending = (key: string): DraftSending => {
  const [sendDraft, { isLoading, error }] = useSendDraftMutation({ fixedCacheKey: key })
  const [progress, setProgress] = useState<number>()
  return {
    send: () => sendDraft({ key, onProgress: setProgress }).unwrap(),
    sending: isLoading,
    progress: isLoading ? progress : undefined,
    error,
  }
}
