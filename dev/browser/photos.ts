import type { Device, KeptPhoto } from "device/Device"

/** Smaller than a phone's 1600, because a browser's storage holds only a few megabytes. */
const LONGEST_SIDE = 1200

const chooseFiles = (multiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      multiple,
    })
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])])
    input.click()
  })

const keep = async (file: File): Promise<KeptPhoto> => {
  const picture = await createImageBitmap(file)
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height))
  const canvas = Object.assign(document.createElement("canvas"), {
    width: Math.round(picture.width * scale),
    height: Math.round(picture.height * scale),
  })
  canvas.getContext("2d")?.drawImage(picture, 0, 0, canvas.width, canvas.height)
  const name = `photo-${crypto.randomUUID()}.jpg`
  localStorage.setItem(name, canvas.toDataURL("image/jpeg", 0.7))
  return name
}

const uriOf = (photo: KeptPhoto): string => localStorage.getItem(photo) ?? ""

/** A file chooser stands in for both camera and gallery. */
export const photos: Device["photos"] = {
  pick: async (source, limit) => {
    const files = await chooseFiles(source === "gallery" && limit > 1)
    return Promise.all(files.slice(0, limit).map(keep))
  },
  uriOf,
  partOf: (photo) => {
    const bytes = Uint8Array.from(atob(uriOf(photo).replace(/^.*,/, "")), (c) => c.charCodeAt(0))
    return new File([bytes], photo, { type: "image/jpeg" })
  },
  discard: (photo) => localStorage.removeItem(photo),
}
