import { readFileSync } from "node:fs"
import sharp from "sharp"

const photoFile = async (name) => {
  const drawing = readFileSync(new URL(`../../dev/sample/pictures/${name}.svg`, import.meta.url))
  const buffer = await sharp(drawing).resize(600).jpeg().toBuffer()
  return { name: `${name}.jpg`, mimeType: "image/jpeg", buffer }
}

/** Picks some of the sample's pictures from the phone's gallery. */
export const addPhotos = async (page, t, ...names) => {
  await page.button(t("media_add")).click()
  const chooser = page.waitForEvent("filechooser")
  await page.button(t("media_gallery")).click()
  await (await chooser).setFiles(await Promise.all(names.map(photoFile)))
  await page.button(t("media_remove", { position: names.length })).waitFor()
}

export const TITLE = "Okulun önündeki lamba kırık"

export const fillRequest = async (page, t) => {
  await page.radio(t("request_category_lighting")).click()
  await addPhotos(page, t, "lamp-broken", "seafront")
  await page.field(t("request_title")).fill(TITLE)
  await page.field(t("request_description")).fill("Camı kırılmış, akşamları yanmıyor.")
}

/** The sample's newest request that the queue's `filters` find. */
export const sampleRequest = async (server, filters) => {
  const staff = await server.as("staff")
  return (await staff.get(`/staff/requests?${new URLSearchParams(filters)}`)).body.items[0]
}
