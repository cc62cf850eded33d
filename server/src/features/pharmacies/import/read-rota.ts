import {
  type DutyPeriod,
  fold,
  MAX_PHARMACY_ADDRESS_LENGTH,
  MAX_PHARMACY_NAME_LENGTH,
  type Pharmacy,
} from "@meydan/contracts"
import { type CountryCode, findPhoneNumbersInText } from "libphonenumber-js/max"
import type { TownFolder } from "../../../core/town.ts"
import { CellError, readTable } from "../../../tables/read-table.ts"
import { parsePhone } from "../../accounts/index.ts"
import { ROTA_SCHEMA, type RotaRow } from "./columns.ts"
import { parseLocation } from "./parse-location.ts"
import { parseDutyPeriod } from "./parse-period.ts"

export type ImportedDuty = Omit<Pharmacy, "id"> & DutyPeriod

const REPEATED_SUFFIX_PATTERN = /( eczanes[iıİ])(?: eczanes[iıİ])+$/i

/** A district heading between the rows, such as `MERKEZ NÖBETÇİ ECZANELER`. */
const isSectionHeading = (row: RotaRow): boolean => {
  const [text = "", ...otherCells] = Object.values(row).filter(Boolean)
  return otherCells.length === 0 && /nobetci eczaneleri?$/.test(fold(text))
}

const parseName = (row: RotaRow): string => {
  const name = row.name.replace(REPEATED_SUFFIX_PATTERN, "$1")
  if (name !== "" && name.length <= MAX_PHARMACY_NAME_LENGTH) return name
  throw new CellError("name", `expected 1 to ${MAX_PHARMACY_NAME_LENGTH} characters`)
}

/** Returns the cell's first number in E.164. */
const parsePhoneCell = (row: RotaRow, country: CountryCode): string => {
  // Only the digits count: e-Devlet's input mask can slip, as in `2 - (16N) NNN - NNN_`.
  const digits = row.phone.replace(/[^\d+]/g, "")
  const phone = parsePhone(digits, country) ?? findPhoneNumbersInText(row.phone, country)[0]?.number
  if (!phone) throw new CellError("phone", "expected a phone number with its area code")
  return phone.number
}

/** Appends the district, which e-Devlet keeps in a column of its own. */
const parseAddress = ({ address, district }: RotaRow): string | null => {
  const parts = fold(address).includes(fold(district)) ? [address] : [address, district]
  const fullAddress = parts.filter(Boolean).join(", ")
  if (fullAddress.length <= MAX_PHARMACY_ADDRESS_LENGTH) return fullAddress || null
  throw new CellError("address", `expected at most ${MAX_PHARMACY_ADDRESS_LENGTH} characters`)
}

export const readRotaFile = (path: string, town: TownFolder): Promise<ImportedDuty[]> =>
  readTable(path, ROTA_SCHEMA, (row) =>
    isSectionHeading(row)
      ? undefined
      : {
          name: parseName(row),
          phone: parsePhoneCell(row, town.country),
          address: parseAddress(row),
          location: parseLocation(row, town.centre),
          ...parseDutyPeriod(row, town.time),
        },
  )
