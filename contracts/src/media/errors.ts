import type { ErrorTable } from "../core/errors.ts"

export const mediaErrors = {
  file_missing: {
    status: 400,
    tr: "Fotoğraf, formun “file” alanında gönderilmeli.",
    en: "Send the photo in the form field “file”.",
  },
  not_a_picture: {
    status: 415,
    tr: "Bu dosya fotoğraf olarak açılamadı. JPEG, PNG ya da WebP seçin.",
    en: "This file could not be opened as a picture. Choose a JPEG, PNG or WebP.",
  },
  too_many_pixels: {
    status: 413,
    tr: "Fotoğraf çok büyük. Sınır: {megapixels} megapiksel.",
    en: "The picture is too large. The limit is {megapixels} megapixels.",
  },
  /** The picture was cleared, never existed or is someone else's. `details.ids` lists them. */
  picture_unknown: {
    status: 422,
    tr: "Fotoğraflardan biri bulunamadı. Fotoğrafı yeniden ekleyin.",
    en: "One of the photos could not be found. Add it again.",
  },
} as const satisfies ErrorTable
