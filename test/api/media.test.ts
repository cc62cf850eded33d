import { randomBytes } from "node:crypto"
import { readdirSync } from "node:fs"
import { crc32 } from "node:zlib"
import { DAY, HOUR } from "@meydan/contracts"
import sharp from "sharp"
import { beforeAll, describe, expect, test } from "vitest"
import { storePicture } from "../../server/src/features/media/index.ts"
import {
  fileRequest,
  plainPicture,
  sendFile,
  sendRequest,
  uploadPhoto,
} from "../support/requests.ts"
import { suiteServer } from "../support/suite.ts"

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><circle r="90"/></svg>'

const server = suiteServer()
let user
beforeAll(async () => void (user = await server.user()))

const stored = async (bytes, size = "full") => {
  const { status, body } = await sendFile(user, bytes)
  expect(status).toBe(201)
  return sharp((await user.get(`/media/${body.id}?size=${size}`)).body).metadata()
}

const filesOf = (id) =>
  readdirSync(server.env.MEDIA_DIR, { recursive: true }).filter((path) => path.includes(id))

describe("a photo is decoded again", () => {
  test("it comes back upright, at most 1600 px, with no metadata", async () => {
    const sideways = await plainPicture(2400, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 8/1 48/1" } })
      .jpeg()
      .toBuffer()
    const { width, height, exif, icc, xmp, orientation } = await stored(sideways)
    expect({ width, height, exif, icc, xmp, orientation }).toEqual({ width: 800, height: 1600 })
    expect(await stored(sideways, "thumbnail")).toMatchObject({ width: 240, height: 480 })
  })

  test("even noise fits in a megabyte", async () => {
    const raw = { width: 1600, height: 1600, channels: 3 }
    const noise = randomBytes(1600 * 1600 * 3).map((value) => (value < 128 ? 0 : 255))
    const { size } = await stored(await sharp(noise, { raw }).jpeg({ quality: 95 }).toBuffer())
    expect(size).toBeLessThanOrEqual(1_000_000)
  })

  test.each([
    ["a transparent PNG", () => plainPicture().ensureAlpha(0.5).png()],
    ["a grey 16-bit PNG", () => plainPicture().toColourspace("grey16").png()],
    ["a CMYK JPEG", () => plainPicture().toColourspace("cmyk").jpeg()],
    ["a WebP", () => plainPicture().webp()],
  ])("%s becomes a JPEG of the same size", async (_name, make) => {
    const picture = await stored(await make().toBuffer())
    expect(picture).toMatchObject({ format: "jpeg", width: 64, height: 48 })
  })

  test("a sliver keeps at least one pixel", async () => {
    const sliver = await plainPicture(9000, 1).png().toBuffer()
    expect(await stored(sliver, "thumbnail")).toMatchObject({ width: 480, height: 1 })
  })
})

describe("refusals", () => {
  const refusal = async (bytes) => {
    const { status, body } = await sendFile(user, bytes)
    return `${status} ${body.error.code}`
  }

  test("a file that is not a whole photo", async () => {
    const photo = await plainPicture(800, 600).jpeg().toBuffer()
    for (const bytes of ["", "hello", SVG, photo.subarray(0, 20), photo.subarray(0, -900)]) {
      expect(await refusal(bytes)).toBe("415 not_a_picture")
    }
  })

  test("over 64 megapixels, by the header alone", async () => {
    const png = await plainPicture().png().toBuffer()
    png.writeUInt32BE(8001, 16)
    png.writeUInt32BE(8000, 20)
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
    expect(await refusal(png)).toBe("413 too_many_pixels")
  })

  test("over 20 MB", async () => {
    const { status, body } = await sendFile(user, Buffer.alloc(21 * 1024 * 1024))
    expect([status, body.error.message]).toEqual([413, expect.stringContaining("20 MB")])
  })

  test("a form with no file, and a body that is no form", async () => {
    expect((await user.post("/media", new FormData())).status).toBe(400)
    expect((await user.post("/media", { file: "a" })).body.error.code).toBe("file_missing")
    const broken = { "Content-Type": "multipart/form-data; boundary=x" }
    expect((await user.post("/media", "a", broken)).status).toBe(400)
  })

  test("more than 120 uploads in an hour", async () => {
    const eager = await server.user()
    const photo = await plainPicture().jpeg().toBuffer()
    await sendFile(eager, photo)
    await server.query("update quotas set used = 119 where key = $1", [`uploads:${eager.id}`])
    expect((await sendFile(eager, photo)).status).toBe(201)
    expect((await sendFile(eager, photo)).status).toBe(429)
    server.clock.advance(HOUR)
    expect((await sendFile(eager, photo)).status).toBe(201)
  })
})

test("a rejected file counts towards the hourly upload limit", async () => {
  const uploader = await server.user()
  await uploadPhoto(uploader)
  await server.query("update quotas set used = 119 where key = $1", [`uploads:${uploader.id}`])

  expect((await sendFile(uploader, Buffer.from("text"))).status).toBe(415)
  expect((await sendFile(uploader, Buffer.from("text"))).status).toBe(429)
})

test("a public picture needs no token and may be cached; an upload is neither", async () => {
  const { deps } = server
  const id = await storePicture(deps, deps.db, Buffer.from(SVG), { ownerId: null, isPublic: true })
  const shown = await server.guest().get(`/media/${id}`)
  expect(shown.headers.get("Cache-Control")).toContain("immutable")
  expect(await sharp(shown.body).metadata()).toMatchObject({ width: 1200, height: 900 })

  const own = `/media/${await uploadPhoto(user)}`
  expect((await user.get(own)).headers.get("Cache-Control")).toBe("private, no-store")
  expect((await server.guest().get(own)).status).toBe(404)
})

test("uploads never attached are cleared after a week, and attached ones stay", async () => {
  const loose = await uploadPhoto(user)
  const [attached] = (await fileRequest(user)).photoIds
  server.clock.advance(7 * DAY)
  await server.runSchedules("clear-unused-pictures")
  expect(filesOf(loose)).toHaveLength(2)

  server.clock.advance(HOUR)
  await server.runSchedules("clear-unused-pictures")
  expect([filesOf(loose).length, filesOf(attached).length]).toEqual([0, 2])
  const { body } = await sendRequest(user, { photoIds: [attached, loose] })
  expect(body.error).toMatchObject({ code: "picture_unknown", details: { ids: [loose] } })
})

test("a photo goes with the last request that shows it", async () => {
  const first = await fileRequest(user)
  const [photoId] = first.photoIds
  const second = await fileRequest(user, { photoIds: [photoId] })
  await user.delete(`/requests/${first.id}`)
  expect((await user.get(`/media/${photoId}`)).status).toBe(200)

  await user.delete(`/requests/${second.id}`)
  expect((await user.get(`/media/${photoId}`)).status).toBe(404)
  await server.runSchedules("clear-unused-pictures")
  expect(filesOf(photoId)).toEqual([])
})
