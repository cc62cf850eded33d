import type { KeptPhoto, UploadPart } from "device/Device"
import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"

// In the documents directory, because the system may clear the cache while a draft is waiting.
const getPhotoDirectory = (): Directory => new Directory(Paths.document, "photos")

// A photo is identified by its file name, because an iOS update changes the container's path.
const getPhotoFile = (photo: KeptPhoto): File => new File(getPhotoDirectory(), photo)

/** `delete()` throws if the path does not exist. */
export const deleteIfExists = (entry: File | Directory): void => {
  if (entry.exists) entry.delete()
}

export const savePhoto = async (source: File): Promise<KeptPhoto> => {
  const photo = `${randomUUID()}.jpg`
  getPhotoDirectory().create({ idempotent: true })
  await source.copy(getPhotoFile(photo))
  return photo
}

export const getPhotoUri = (photo: KeptPhoto): string => getPhotoFile(photo).uri

export const toUploadPart = (photo: KeptPhoto): UploadPart => ({
  uri: getPhotoUri(photo),
  name: photo,
  type: "image/jpeg",
})

export const deletePhoto = (photo: KeptPhoto): void => deleteIfExists(getPhotoFile(photo))

export const deleteAllPhotos = (): void => deleteIfExists(getPhotoDirectory())
