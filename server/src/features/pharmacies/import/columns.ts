import type { TableSchema } from "../../../tables/header.ts"
import type { TableRow } from "../../../tables/read-table.ts"

const HEADERS = {
  name: ["Eczane", "Eczane Adı", "Eczane İsmi", "Nöbetçi Eczane", "pharmacyName", "name"],
  phone: [
    "Telefon",
    "Tel",
    "Telefon No",
    "Telefon Numarası",
    "Eczane Telefonu",
    "Eczane Telefon Numarası",
    "phone",
  ],
  address: ["Adres", "Adresi", "Eczane Adresi", "address"],
  district: ["İlçe"],
  lat: ["Enlem", "lat", "latitude", "latti"],
  lng: ["Boylam", "lng", "lon", "longitude", "longi"],
  mapLink: ["Harita", "Konum"],
  date: ["Tarih", "Nöbet Tarihi", "Nöbet", "date"],
  start: [
    "Başlangıç",
    "Başlangıç Tarihi",
    "Başlangıç Zamanı",
    "Nöbet Başlangıç",
    "Nöbet Başlangıcı",
    "Nöbet Başlangıç Zamanı",
    "Eczane Nöbet Başlangıç Zamanı",
    "dutyStart",
  ],
  startTime: ["Başlangıç Saati", "Nöbet Başlangıç Saati"],
  end: [
    "Bitiş",
    "Bitiş Tarihi",
    "Bitiş Zamanı",
    "Nöbet Bitiş",
    "Nöbet Bitişi",
    "Nöbet Bitiş Zamanı",
    "Eczane Nöbet Bitiş Zamanı",
    "dutyEnd",
  ],
  endTime: ["Bitiş Saati", "Nöbet Bitiş Saati"],
} satisfies TableSchema<string>["headers"]

export type RotaColumn = keyof typeof HEADERS
export type RotaRow = TableRow<RotaColumn>

export const ROTA_SCHEMA: TableSchema<RotaColumn> = {
  headers: HEADERS,
  requiredGroups: [["name"], ["phone"], ["date", "start"], ["date", "end", "endTime"]],
}
