import { describe, expect, test } from "vitest"
import { loadTown } from "../../server/src/core/town.ts"
import { readRotaFile } from "../../server/src/features/pharmacies/import/read-rota.ts"
import { createDateCell, writeCsv, writeXlsx } from "../support/table-files.ts"

const town = loadTown("towns/canakkale")

const toInstant = (localTime) => new Date(`2026-08-${localTime.replace(" ", "T")}+03:00`)

const EXPECTED_DUTY = {
  name: "Lodos Eczanesi",
  phone: "+902860000001",
  address: "Çarşı Cad. No:5/A, Merkez",
  location: { lat: 40.1465, lng: 26.4038 },
  dutyStart: toInstant("16 08:30"),
  dutyEnd: toInstant("17 08:30"),
}

/** Parses a one-row file of `{ header: text }`, with a valid name and phone by default. */
const parseRow = async (cells) => {
  const row = { Eczane: "Lodos Eczanesi", Telefon: "02860000001", ...cells }
  const path = writeCsv(Object.keys(row).join(";"), Object.values(row).join(";"))
  return (await readRotaFile(path, town))[0]
}

const parseDatedRow = (cells) => parseRow({ Tarih: "16.08.2026", ...cells })

describe("file layouts", () => {
  test.each([
    [
      "Turkish headers",
      "Eczane;Telefon;Adres;Enlem;Boylam;Tarih",
      "Lodos Eczanesi;0286 000 00 01;Çarşı Cad. No:5/A, Merkez;40,1465;26,4038;16.08.2026",
    ],
    [
      "the data model's field names",
      "pharmacyName,phone,address,lat,lng,dutyStart,dutyEnd",
      'Lodos Eczanesi,+902860000001,"Çarşı Cad. No:5/A, Merkez",40.1465,26.4038,2026-08-16T05:30:00Z,2026-08-17T08:30:00+03:00',
    ],
  ])("reads %s", async (_title, ...lines) => {
    expect(await readRotaFile(writeCsv(...lines), town)).toEqual([EXPECTED_DUTY])
  })

  test("reads e-Devlet's headers", async () => {
    const path = writeCsv(
      "İlçe;Eczane Adı;Eczane Adresi;Eczane Telefon Numarası;Eczane Nöbet Başlangıç Zamanı;Eczane Nöbet Bitiş Zamanı;Durumu;İşlem",
      'Merkez;Lodos  Eczanesi ;"Çarşı Cad.\nNo:5/A";0 - (286) 000 - 0001;08:30 16/08/2026;08:30 17/08/2026;Onaylanmış;Haritada Göster',
    )
    expect(await readRotaFile(path, town)).toEqual([{ ...EXPECTED_DUTY, location: null }])
  })

  test("reads a workbook with number and date cells", async () => {
    const { name, address } = EXPECTED_DUTY
    const path = writeXlsx({
      Sayfa1: [
        ["Eczane", "Telefon", "Adres", "Enlem", "Boylam", "Tarih"],
        [name, 2860000001, address, 40.1465, 26.4038, createDateCell("2026-08-16")],
      ],
    })
    expect(await readRotaFile(path, town)).toEqual([EXPECTED_DUTY])
  })

  test("skips district headings between the rows", async () => {
    const path = writeCsv(
      "Eczane;Telefon;Tarih",
      "LAPSEKİ /ÇARDAK NÖBETÇİ ECZANELER;;",
      "Lodos;02860000001;16.08.2026",
    )
    expect(await readRotaFile(path, town)).toMatchObject([{ name: "Lodos" }])
  })
})

describe("duty period", () => {
  test.each([
    [{ Tarih: "16.08.2026" }, "16 08:30", "17 08:30"],
    [{ Tarih: "2026-08-16 00:00:00" }, "16 08:30", "17 08:30"],
    [{ Tarih: "16.08.2026 19:00" }, "16 19:00", "17 08:30"],
    [{ Tarih: "2026-08-16T05:30:00Z" }, "16 08:30", "17 08:30"],
    [{ Tarih: "16.08.2026 09:00 - 17.08.2026 09:00 arasında nöbetçidir." }, "16 09:00", "17 09:00"],
    [{ Tarih: "16.08.2026", Başlangıç: "18:00", Bitiş: "23:00" }, "16 18:00", "16 23:00"],
    [{ Tarih: "16.08.2026", Başlangıç: "19:00", Bitiş: "02:00" }, "16 19:00", "17 02:00"],
    [{ Tarih: "16.08.2026", "Bitiş Saati": "24:00" }, "16 08:30", "17 00:00"],
    [{ Başlangıç: "19:00 16/08/2026", Bitiş: "09:00 17/08/2026" }, "16 19:00", "17 09:00"],
    [{ Başlangıç: "16.08.2026", Bitiş: "23.08.2026" }, "16 08:30", "23 08:30"],
    [
      { Başlangıç: "16.08.2026", "Başlangıç Saati": "19:00", Bitiş: "17.08.2026" },
      "16 19:00",
      "17 08:30",
    ],
  ])("parses %j", async (cells, start, end) => {
    const expected = { dutyStart: toInstant(start), dutyEnd: toInstant(end) }
    expect(await parseRow(cells)).toMatchObject(expected)
  })

  test("reads an Excel end cell at 00:00 as midnight when the start has a time", async () => {
    const path = writeXlsx({
      Sayfa1: [
        ["Eczane", "Telefon", "Başlangıç", "Bitiş"],
        ["Lodos", 2860000001, createDateCell("2026-08-16T19:00"), createDateCell("2026-08-17")],
      ],
    })
    expect(await readRotaFile(path, town)).toMatchObject([{ dutyEnd: toInstant("17 00:00") }])
  })

  test.each([
    [{ Tarih: "31.02.2026" }, 'Invalid Tarih "31.02.2026" in row 2'],
    [{ Tarih: "" }, "Missing Tarih in row 2"],
    [{ Başlangıç: "08:30", Bitiş: "17.08.2026" }, 'Invalid Başlangıç "08:30"'],
    [{ Başlangıç: "16.08.2026 08:30", Bitiş: "" }, "Missing Bitiş"],
    [{ Başlangıç: "16.08.2026 19:00", Bitiş: "16.08.2026 08:30" }, "an end after the start"],
    [{ Başlangıç: "16.08.2026", Bitiş: "17.08.2027" }, "within 31 days"],
  ])("rejects %j", async (cells, expectedMessage) => {
    await expect(parseRow(cells)).rejects.toThrow(expectedMessage)
  })
})

describe("phone", () => {
  test.each([
    "2860000001",
    "02860000001",
    "902860000001",
    "0090 286 000 00 01",
    "+90 (286) 000 00 01",
    "0286.000.00.01",
    "0 - (286) 000 - 0001",
    "2 - (860) 000 - 001_",
    "2 - (86 ) 000 - 0001",
    "Tel: 0286 000 00 01",
    "0286 000 00 01 / 0532 000 00 02",
    "0286 000 00 01 - 0532 000 00 02",
  ])("normalises %s", async (text) => {
    expect((await parseDatedRow({ Telefon: text })).phone).toBe("+902860000001")
  })

  test.each(["", "217 00 01", "2,86E+09"])('rejects "%s"', async (text) => {
    await expect(parseDatedRow({ Telefon: text })).rejects.toThrow(
      /Telefon.* in row 2: .*area code/,
    )
  })
})

describe("name", () => {
  test("drops a repeated suffix", async () => {
    expect((await parseDatedRow({ Eczane: "LODOS ECZANESİ  ECZANESİ" })).name).toBe(
      "LODOS ECZANESİ",
    )
  })

  test("is required", async () => {
    await expect(parseDatedRow({ Eczane: "" })).rejects.toThrow("Missing Eczane in row 2")
  })
})

describe("location", () => {
  test.each([
    [{ Enlem: "", Boylam: "" }, null],
    [{ Enlem: "0", Boylam: "0" }, null],
    [{ Harita: "https://maps.example.org/?q=40.1465,26.4038" }, EXPECTED_DUTY.location],
  ])("parses %j", async (cells, expected) => {
    expect((await parseDatedRow(cells)).location).toEqual(expected)
  })

  test.each([
    [{ Enlem: "40,1465", Boylam: "" }, "Missing Boylam"],
    [{ Enlem: "40.146.500", Boylam: "26.403.800" }, "expected decimal degrees"],
    [{ Enlem: "401465", Boylam: "264038" }, "expected decimal degrees"],
    [{ Enlem: "26,4038", Boylam: "40,1465" }, "swapped"],
  ])("rejects %j", async (cells, expectedMessage) => {
    await expect(parseDatedRow(cells)).rejects.toThrow(expectedMessage)
  })
})
