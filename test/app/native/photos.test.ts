import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { deletePhoto, getPhotoUri, toUploadPart } from "../../../src/device/native/photoFiles"
import { pickPhotos } from "../../../src/device/native/photoPicker"
import { Directory, Paths } from "./expo-file-system.ts"

const picker = vi.hoisted(() => ({ openCamera: vi.fn(), openPicker: vi.fn() }))
const compress = vi.hoisted(() => vi.fn())

vi.mock("expo-crypto", () => ({ randomUUID }))
vi.mock("expo-file-system", () => import("./expo-file-system.ts"))
vi.mock("react-native-image-crop-picker", () => ({ default: picker }))
vi.mock("react-native-compressor", () => ({ Image: { compress } }))

let rootDirectory

const createFile = (directory, bytes) => {
  const path = join(rootDirectory, directory, randomUUID())
  fs.writeFileSync(path, Buffer.alloc(bytes))
  return path
}

/** As on iOS, `path` has no scheme. */
const createImage = (overrides) => ({
  path: createFile("gallery", 5000),
  mime: "image/jpeg",
  width: 4000,
  height: 3000,
  ...overrides,
})

/** As on Android, the URI has a single slash. */
const createOutput = (bytes) => `file:${createFile("cache", bytes)}`

const listFiles = (directory) => fs.readdirSync(join(rootDirectory, directory))

const getPhotoBytes = (photo) => fs.statSync(new URL(getPhotoUri(photo))).size

beforeEach(() => {
  vi.resetAllMocks()
  rootDirectory = fs.mkdtempSync(join(tmpdir(), "meydan-photos-"))
  for (const name of ["gallery", "cache", "documents"]) fs.mkdirSync(join(rootDirectory, name))
  Paths.document = new Directory(`file://${rootDirectory}/documents`)
  compress.mockImplementation(async () => createOutput(1000))
  picker.openCamera.mockImplementation(async () => createImage())
  // The picker resolves to an array only with `multiple`.
  picker.openPicker.mockImplementation(async ({ multiple }) =>
    multiple ? [createImage(), createImage(), createImage()] : createImage(),
  )
})
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }))

it.each(["camera", "gallery"])("saves a %s photo in the documents directory", async (source) => {
  const [photo] = await pickPhotos(source, 1)
  expect(listFiles("documents/photos")).toEqual([photo])
})

it("compresses to 1600 pixels", async () => {
  await pickPhotos("camera", 1)
  expect(compress.mock.lastCall[1]).toMatchObject({ maxWidth: 1600, maxHeight: 1600 })
})

it("compresses again until the photo is at most 1 MB", async () => {
  compress.mockResolvedValueOnce(createOutput(1_000_001))
  compress.mockResolvedValueOnce(createOutput(1_000_000))
  const [photo] = await pickPhotos("camera", 1)
  expect(getPhotoBytes(photo)).toBe(1_000_000)
})

it("rejects a photo that no compression level brings to 1 MB", async () => {
  compress.mockImplementation(async () => createOutput(1_000_001))
  await expect(pickPhotos("camera", 1)).rejects.toThrow("Cannot compress a 4000x3000 image/jpeg")
})

it("leaves no compressor output in the cache", async () => {
  compress.mockResolvedValueOnce(createOutput(1_000_001))
  await pickPhotos("camera", 1)
  expect(listFiles("cache")).toEqual([])
})

it("deletes the camera's full-size capture", async () => {
  await pickPhotos("camera", 1)
  expect(listFiles("gallery")).toEqual([])
})

it("keeps the gallery's original when the compressor returns its input", async () => {
  picker.openPicker.mockResolvedValue(createImage({ width: 800, height: 600 }))
  compress.mockImplementation(async (uri) => uri)
  await pickPhotos("gallery", 1)
  expect(listFiles("gallery")).toHaveLength(1)
})

it("compresses again when the compressor returns a HEIC input unchanged", async () => {
  picker.openPicker.mockResolvedValue(createImage({ mime: "image/heic", width: 800, height: 600 }))
  compress.mockImplementationOnce(async (uri) => uri)
  const [photo] = await pickPhotos("gallery", 1)
  expect(getPhotoBytes(photo)).toBe(1000)
})

it("applies the limit when the picker ignores maxFiles", async () => {
  expect(await pickPhotos("gallery", 2)).toHaveLength(2)
})

it("saves no photo when one of several fails", async () => {
  compress.mockResolvedValueOnce(createOutput(1000)).mockRejectedValueOnce(new Error("Corrupt"))
  await expect(pickPhotos("gallery", 2)).rejects.toThrow("Corrupt")
  expect(listFiles("documents/photos")).toEqual([])
})

it.each([
  ["camera", "E_PICKER_CANCELLED", []],
  ["gallery", "E_PICKER_CANCELLED", []],
  ["camera", "E_NO_CAMERA_PERMISSION", "blocked"],
  ["gallery", "E_NO_LIBRARY_PERMISSION", "blocked"],
])("maps the %s error %s to %j", async (source, code, expected) => {
  picker.openCamera.mockRejectedValue({ code })
  picker.openPicker.mockRejectedValue({ code })
  expect(await pickPhotos(source, 1)).toEqual(expected)
})

it("uploads from the new location after an iOS update moves the container", async () => {
  const [photo] = await pickPhotos("camera", 1)
  Paths.document = new Directory("file:///new-container")
  expect(toUploadPart(photo).uri).toBe(`file:///new-container/photos/${photo}`)
})

it("deletes a photo idempotently", async () => {
  const [photo] = await pickPhotos("camera", 1)
  deletePhoto(photo)
  deletePhoto(photo)
  expect(listFiles("documents/photos")).toEqual([])
})
