import { METRES_PER_DEGREE } from "@meydan/contracts"
import sharp from "sharp"

export const A_PLACE = {
  name: "Saat Kulesi",
  category: "historic",
  description: "Meydandaki beş katlı kule.",
  lat: 40.1497,
  lng: 26.4021,
}

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng })

export const uploadPicture = async (user) => {
  const create = { width: 40, height: 30, channels: 3, background: "teal" }
  const form = new FormData()
  form.set("file", new Blob([await sharp({ create }).jpeg().toBuffer()]), "picture.jpg")
  return (await user.post("/media", form)).body.id
}
