import type { KeptPhoto } from "device/Device"
import { useServices } from "hooks/useServices"
import { useEffect, useRef, useState } from "react"
import { uploadKeptPhoto } from "services/api/media"
import { failureOf } from "services/failure"

type Upload = { photo: KeptPhoto; progress: number }

type Uploads = {
  /** Photos that are not on the server yet, in the order in which they are sent. */
  waiting: Upload[]
  /** Why sending stopped. The photos stay, for `retry`. */
  failure: string | undefined
  add: (photos: KeptPhoto[]) => void
  drop: (photo: KeptPhoto) => void
  retry: () => void
}

/** Uploads photos one after another, and removes each from the phone once it is done with. */
export const useUploads = (onUploaded: (mediaId: string) => void): Uploads => {
  const services = useServices()
  const { discard } = services.device.photos
  const [waiting, setWaiting] = useState<Upload[]>([])
  const [failure, setFailure] = useState<string>()
  const latest = useRef({ waiting, onUploaded })

  useEffect(() => {
    latest.current = { waiting, onUploaded }
  })
  useEffect(() => () => latest.current.waiting.forEach(({ photo }) => discard(photo)), [discard])

  const drop = (photo: KeptPhoto): void => {
    setWaiting((uploads) => uploads.filter((upload) => upload.photo !== photo))
    discard(photo)
  }

  const send = async (photos: KeptPhoto[]): Promise<void> => {
    setFailure(undefined)
    setWaiting(photos.map((photo) => ({ photo, progress: 0 })))
    try {
      for (const photo of photos) {
        const mediaId = await uploadKeptPhoto(services, photo, (progress) =>
          setWaiting((uploads) =>
            uploads.map((upload) => (upload.photo === photo ? { photo, progress } : upload)),
          ),
        )
        latest.current.onUploaded(mediaId)
        drop(photo)
      }
    } catch (error) {
      setFailure(failureOf(error).message)
    }
  }

  return {
    waiting,
    failure: waiting.length > 0 ? failure : undefined,
    drop,
    add: (photos) => void send(photos),
    retry: () => void send(waiting.map(({ photo }) => photo)),
  }
}
