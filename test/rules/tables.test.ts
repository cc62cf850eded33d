import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { parseDateTime } from "../../server/src/tables/date-time.ts"
import { CellError, readTable } from "../../server/src/tables/read-table.ts"
import { holds } from "../support/property.ts"
import { createDateCell, writeCsv, writeXlsx } from "../support/table-files.ts"
import { writeTemporaryFile } from "../support/temporary-file.ts"

const SCHEMA = {
  headers: { name: ["İsim", "name"], date: ["Tarih"], note: ["Açıklama"] },
  requiredGroups: [["name"], ["date"]],
}

const readRows = (path) =>
  readTable(path, SCHEMA, (row) => {
    if (!parseDateTime(row.date)) throw new CellError("date", "expected a date")
    return row
  })

describe("parseDateTime", () => {
  test.each([
    "16.08.2026",
    "16.8.2026",
    "16/08/2026",
    "16-08-26",
    "2026-08-16",
    "2026/8/16",
    "20260816",
    "16 Ağustos 2026 Pazar",
    "16 AĞUSTOS 2026",
    "16-Aug-26",
    "Sunday, August 16, 2026",
  ])("parses the date %s", (text) => {
    expect(parseDateTime(text)).toEqual({ day: "2026-08-16" })
  })

  test.each([
    ["8:30", "08:30"],
    ["08.30", "08:30"],
    ["08:30:00", "08:30"],
    ["8:30 PM", "20:30"],
    ["12:05 AM", "00:05"],
    ["24:00", "24:00"],
  ])("parses the time %s", (text, clock) => {
    expect(parseDateTime(text)).toEqual({ clock })
  })

  test.each([
    ["16.08.2026 08:30", undefined],
    ["16.08.2026 08.30", undefined],
    ["08:30 16/08/2026", undefined],
    ["2026-08-16T08:30:00.000Z", "Z"],
    ["2026-08-16 08:30+0300", "+03:00"],
    ["2026-08-16T08:30:00-03:00", "-03:00"],
  ])("parses the date and time %s", (text, utcOffset) => {
    expect(parseDateTime(text)).toEqual({ day: "2026-08-16", clock: "08:30", utcOffset })
  })

  test.each([
    "",
    "31.02.2026",
    "8/16/2026",
    "46250",
    "24:30",
    "8:75",
    "13:00 PM",
    "16.08.2026 08:30-19:00",
    "yarın 08:30",
  ])('rejects "%s"', (text) => {
    expect(parseDateTime(text)).toBeUndefined()
  })

  test.each(["tr", "en-GB"])("round-trips every date style of the locale %s", (locale) => {
    const dates = fc.date({ min: new Date("2000"), max: new Date("2099"), noInvalidDate: true })
    const formats = ["full", "long", "medium", "short"].map(
      (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" }),
    )
    holds(
      fc.property(dates, fc.constantFrom(...formats), (date, format) => {
        expect(parseDateTime(format.format(date))).toEqual({ day: date.toISOString().slice(0, 10) })
      }),
    )
  })
})

describe("readTable on CSV", () => {
  test.each([
    ["commas", "İsim,Tarih\nIşık Ada,16.08.2026"],
    ["semicolons", "İsim;Tarih\nIşık Ada;16.08.2026"],
    ["tabs", "İsim\tTarih\nIşık Ada\t16.08.2026"],
    ["tabs around an empty cell", "İsim\tAçıklama\tTarih\nIşık Ada\t\t16.08.2026"],
    ["a BOM and CRLF", "\ufeffİsim;Tarih\r\nIşık Ada;16.08.2026\r\n"],
    ["a title containing another delimiter", "Liste, Ağustos\n\nİsim;Tarih\nIşık Ada;16.08.2026"],
    ["empty rows", "İsim;Tarih\n\n;\nIşık Ada;16.08.2026\n ; \n"],
    ["headers in another case", "ISIM;TARİH\nIşık Ada;16.08.2026"],
    ["reordered and unknown columns", "No;Tarih;name\n1;16.08.2026;Işık Ada"],
    ["a repeated header row", "İsim;Tarih\nİsim;Tarih\nIşık Ada;16.08.2026"],
    ["a line break in a quoted cell", '"İsim";"Tarih"\n"Işık\nAda";"16.08.2026"'],
    ["padding and non-breaking spaces", "İsim ; Tarih\n Işık\u00a0 Ada ; 16.08.2026"],
    ["decomposed accents", "İsim;Tarih\nIşık Ada;16.08.2026".normalize("NFD")],
    ["a dash for an empty cell", "İsim;Tarih;Açıklama\nIşık Ada;16.08.2026;-"],
  ])("reads a file with %s", async (_title, text) => {
    const expected = [{ name: "Işık Ada", date: "16.08.2026", note: "" }]
    expect(await readRows(writeCsv(text))).toEqual(expected)
  })

  test.each([
    ["a missing column", ["İsim;Açıklama", "Ada;x"], "Missing: Tarih."],
    ["no content", [""], "Missing: İsim, Tarih."],
    ["no data rows", ["İsim;Tarih"], "no rows below the header"],
    ["an invalid cell", ["Liste", "İsim;Tarih", "", "Ada;dün"], 'Invalid Tarih "dün" in row 4'],
    ["an empty cell", ["İsim;Tarih", "Ada;"], "Missing Tarih in row 2"],
    ["an unquoted delimiter", ["Tarih,İsim", "16.08.2026,Ada,Işık"], "More cells than headers"],
    ["an unclosed quote", ["İsim;Tarih", '"Ada;16.08.2026'], "Quote Not Closed"],
    [
      "month-first dates",
      ["İsim;Tarih", "Ada;03/01/2026", "Ada;03/02/2026"],
      'Ambiguous date "03/01/2026" in row 2',
    ],
  ])("rejects a file with %s", async (_title, lines, expectedMessage) => {
    await expect(readRows(writeCsv(...lines))).rejects.toThrow(expectedMessage)
  })

  test.each([
    ["Windows-1254", Buffer.from("name;Tarih\nI\xfe\xfdk;16.08.2026", "latin1")],
    ["UTF-16", Buffer.from("\ufeffname;Tarih\nIşık;16.08.2026", "utf16le")],
  ])("rejects %s text with how to save it", async (_encoding, bytes) => {
    const path = writeTemporaryFile("table.csv", bytes)
    await expect(readRows(path)).rejects.toThrow(/not UTF-8.*Save As.*CSV UTF-8/)
  })

  test("lists the first 20 invalid rows and counts them all", async () => {
    const path = writeCsv("İsim;Tarih", ...Array(25).fill("Ada;dün"))
    await expect(readRows(path)).rejects.toThrow(/in row 21: .*\nInvalid rows in all: 25\.$/)
  })
})

describe("readTable on XLSX", () => {
  const HEADER = ["İsim", "Tarih"]

  test.each([
    ["2026-08-16", "2026-08-16"],
    ["2026-08-16T08:30", "2026-08-16 08:30"],
    ["08:30", "08:30"],
  ])("converts the date cell %s to text", async (value, expected) => {
    const [row] = await readRows(writeXlsx({ Sayfa1: [HEADER, ["Ada", createDateCell(value)]] }))
    expect(row.date).toBe(expected)
  })

  test("reads every sheet that has the header", async () => {
    const path = writeXlsx({
      Notlar: [["Oda duyurusu"]],
      Mart: [HEADER, ["Ada", "01.03.2026"]],
      Nisan: [HEADER, ["Işık", "01.04.2026"]],
    })
    expect((await readRows(path)).map(({ name }) => name)).toEqual(["Ada", "Işık"])
  })

  test("names the sheet and the row of an invalid cell", async () => {
    const path = writeXlsx({ Notlar: [["Duyuru"]], Mart: [[], HEADER, [], ["Ada", "dün"]] })
    await expect(readRows(path)).rejects.toThrow('in row 4 of sheet "Mart"')
  })

  test("rejects a corrupt workbook", async () => {
    await expect(readRows(writeTemporaryFile("table.xlsx", "İsim;Tarih"))).rejects.toThrow(
      "Cannot read",
    )
  })
})
