import type { Device, KeptPhoto } from "device/Device"
import { File } from "expo-file-system"
import i18n from "locales/i18n"
import { Image as ImageCompressor } from "react-native-compressor"
import ImagePicker, { type Image, type PickerErrorCode } from "react-native-image-crop-picker"
import { deleteIfExists, deletePhoto, savePhoto } from "./photoFiles"

const MAX_BYTES = 1_000_000
const MAX_SIDE_PIXELS = 1600
const UPLOAD_MIME_TYPES = ["image/jpeg", "image/png"]

/** The compressor has no size limit, so these are tried in order until the output fits. */
const COMPRESSION_LEVELS = [
  { sidePixels: MAX_SIDE_PIXELS, quality: 0.8 },
  { sidePixels: MAX_SIDE_PIXELS, quality: 0.6 },
  { sidePixels: 1200, quality: 0.6 },
  { sidePixels: 800, quality: 0.5 },
]

/** The libraries return `/path`, `file:/path` or `file:///path`, depending on the platform. */
const toFile = (path: string): File => new File(path.replace(/^(file:)?\/+/, "file:///"))

const isUploadable = ({ mime, width, height }: Image): boolean =>
  UPLOAD_MIME_TYPES.includes(mime) && Math.max(width, height) <= MAX_SIDE_PIXELS

const saveCompressedImage = async (image: Image): Promise<KeptPhoto> => {
  const input = toFile(image.path)
  for (const { sidePixels, quality } of COMPRESSION_LEVELS) {
    const options = { maxWidth: sidePixels, maxHeight: sidePixels, quality }
    const output = toFile(await ImageCompressor.compress(input.uri, options))
    // If the output is larger than the input, the compressor returns the input's own path. On
    // Android that can be the original in the user's gallery, which must not be moved or deleted.
    const isInput = output.uri === input.uri
    try {
      if (output.size <= MAX_BYTES && (!isInput || isUploadable(image))) {
        return await savePhoto(output)
      }
    } finally {
      if (!isInput) deleteIfExists(output)
    }
  }
  throw new Error(
    `Cannot compress a ${image.width}x${image.height} ${image.mime} to ${MAX_BYTES} bytes`,
  )
}

/** Sequential, because each decoded photo takes tens of megabytes. Saves all images or none. */
const saveImages = async (images: Image[]): Promise<KeptPhoto[]> => {
  const photos: KeptPhoto[] = []
  try {
    for (const image of images) photos.push(await saveCompressedImage(image))
    return photos
  } catch (error) {
    photos.forEach(deletePhoto)
    throw error
  }
}

const takePhoto = async (): Promise<KeptPhoto[]> => {
  const image = await ImagePicker.openCamera({ mediaType: "photo" })
  // Android writes the full-size capture to a directory that the system never clears.
  return saveImages([image]).finally(() => deleteIfExists(toFile(image.path)))
}

const pickFromGallery = async (limit: number): Promise<KeptPhoto[]> => {
  const selection: Image | Image[] = await ImagePicker.openPicker({
    mediaType: "photo",
    multiple: limit > 1,
    maxFiles: limit,
    forceJpg: true,
    loadingLabelText: i18n.t("loading"),
  })
  // Android's fallback document picker ignores `maxFiles`.
  return saveImages([selection].flat().slice(0, limit))
}

export const pickPhotos: Device["photos"]["pick"] = async (source, limit) => {
  try {
    return await (source === "camera" ? takePhoto() : pickFromGallery(limit))
  } catch (error) {
    const { code } = error as { code?: PickerErrorCode }
    if (code === "E_PICKER_CANCELLED") return []
    if (code === "E_NO_CAMERA_PERMISSION" || code === "E_NO_LIBRARY_PERMISSION") return "blocked"
    throw error
  }
}
