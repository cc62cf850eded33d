import type { Feature } from "../../core/feature.ts"
import { clearUnusedPictures } from "./clear-unused.ts"
import { endpoints } from "./endpoints.ts"
import { prepareMediaDirectory } from "./files.ts"

export { attachPictures, releasePictures, replacePictures } from "./attach.ts"
export { readPicture } from "./read.ts"
export { storePicture } from "./store.ts"
export { listTownPictures } from "./town-pictures.ts"

export const media: Feature = {
  endpoints,
  start: prepareMediaDirectory,
  schedules: [{ name: "clear-unused-pictures", every: "hour", run: clearUnusedPictures }],
}
