import {
  DAY,
  type Day,
  getRotaDay,
  getRotaPeriod,
  shiftDay,
  type TownTime,
} from "@meydan/contracts"
import { once } from "../../server/src/db/once.ts"
import type { ImportedDuty } from "../../server/src/features/pharmacies/import/read-rota.ts"
import { saveRota } from "../../server/src/features/pharmacies/import/save-rota.ts"
import type { SamplePart } from "./part.ts"

const ROTA_DAY_COUNT = 10
const PHARMACIES_PER_DAY = 3

/** Made-up pharmacies. The last has no coordinates, so that staff have one to pin. */
const PHARMACY_ROWS: [name: string, address: string, lat?: number, lng?: number][] = [
  ["Lodos Eczanesi", "Kemalpaşa Mah. Çarşı Caddesi No: 41/A", 40.1465, 26.4038],
  ["Kırlangıç Eczanesi", "Barbaros Mah. Atatürk Caddesi No: 152", 40.1358, 26.4086],
  ["Yakamoz Eczanesi", "Esenler Mah. Yahya Çavuş Caddesi No: 18/B", 40.1602, 26.4195],
  ["Palamut Eczanesi", "Cevatpaşa Mah. İnönü Caddesi No: 96", 40.1514, 26.4083],
  ["Sardunya Eczanesi", "Kepez, Hastane Caddesi No: 7 (hastanenin karşısı)", 40.0951, 26.4127],
  ["Kalafat Eczanesi", "İsmetpaşa Mah. Troya Caddesi No: 63/C", 40.1484, 26.4194],
  ["Çömlekçi Eczanesi", "İsmetpaşa Mah. Demircioğlu Caddesi No: 28", 40.1477, 26.4059],
  ["Yelken Eczanesi", "Barbaros Mah. 100. Yıl Caddesi No: 35/A", 40.1371, 26.4047],
  ["Kardelen Eczanesi", "Esenler Mah. Ahmet Piriştina Caddesi No: 52", 40.1631, 26.4281],
  ["Erguvan Eczanesi", "Cevatpaşa Mah. Piri Reis Caddesi No: 24", 40.1536, 26.4131],
  ["Fesleğen Eczanesi", "Kepez, Boğazkent Caddesi No: 11/A", 40.1083, 26.4031],
  ["Sarmaşık Eczanesi", "Barbaros Mah. Lozan Caddesi No: 80"],
]

/** No subscriber number starts with 000, so these cannot ring a real line. */
const PHARMACIES = PHARMACY_ROWS.map(([name, address, lat, lng], index) => ({
  name,
  address,
  phone: `+9028600000${10 + index}`,
  location: lat === undefined || lng === undefined ? null : { lat, lng },
}))

/** The groups take turns by date, so every database has the same rota on the same day. */
const buildDuties = (day: Day, time: TownTime): ImportedDuty[] => {
  const firstIndex = ((Date.parse(day) / DAY) * PHARMACIES_PER_DAY) % PHARMACIES.length
  const group = PHARMACIES.slice(firstIndex, firstIndex + PHARMACIES_PER_DAY)
  return group.map((pharmacy) => ({ ...pharmacy, ...getRotaPeriod(day, time) }))
}

export const pharmacies: SamplePart = {
  // Each day is seeded once, so a duty that staff delete stays deleted.
  renew: async (deps) => {
    const { time } = deps.town
    const firstDay = getRotaDay(deps.clock.now(), time)
    for (let offset = 0; offset < ROTA_DAY_COUNT; offset += 1) {
      const day = shiftDay(firstDay, offset)
      await once(deps, `sample:pharmacies:${day}`, async () => {
        await saveRota(deps, buildDuties(day, time))
      })
    }
  },
}
