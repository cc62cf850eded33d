import { MINUTE } from "@meydan/contracts"
import { expect, test } from "../browser/fixtures.ts"

const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage))

test("a newcomer chooses Türkçe, signs up by phone, and is remembered until signing out", async ({
  phone,
  server,
}) => {
  const page = await phone({ lang: null })
  await page.button("Türkçe").click()
  await page.button("Konuma izin ver").click()
  await page.button("Giriş yap").click()
  await page.field("Cep telefonu").fill("0532 765 43 21")
  await page.button("Kod gönder").click()
  await page.field("Giriş kodu").fill("12")
  await page.button("Giriş yap").click()
  await expect(page.text("Kod altı rakamdan oluşur.")).toBeVisible()

  const { text } = server.sent.find(({ to }) => to === "+905327654321")
  await page.field("Giriş kodu").fill(text.match(/\d{6}/)[0])
  await page.button("Giriş yap").click()
  await expect(page.field("Adınız")).toHaveValue("")
  await page.field("Adınız").fill("Işıl")
  await page.button("Devam et").click()
  await expect(page.tab("Ana sayfa")).toBeVisible()

  server.clock.advance(20 * MINUTE)
  await page.restart()
  await page.tab("Profil").click()
  await page.getByRole("button", { name: /^Dil/ }).click()
  await page.radio("English").click()
  await expect(page.text("Hello, Işıl")).toBeVisible()
  const account = "select language from users where phone = '+905327654321'"
  await expect.poll(() => server.query(account)).toEqual([{ language: "en" }])

  await page.button("Sign out").click()
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click()
  await expect(page.button("Sign in")).toBeVisible()
  await expect
    .poll(() => server.query("select from devices where token like 'local-%'"))
    .toEqual([])
  await expect.poll(() => storedOn(page)).not.toMatch(/Işıl|5327654321|accessToken/)
})

test("a refused refresh leads to sign-in, and deleting the account signs out", async ({
  phone,
  server,
}) => {
  const page = await phone({ as: "resident", lang: "en", open: "profile" })
  await server.query("delete from sessions")
  await page.restart()
  await expect(page.button("Send code")).toBeVisible()

  await page.evaluate(() => window.phone.signInAs("resident"))
  await page.tab("Profile").click()
  await page.button("Delete account").click()
  await page.button("Delete my account").click()
  await page.button("Yes, delete").click()
  await expect(page.button("Sign in")).toBeVisible()
  expect(await server.query("select from users where email = 'resident@meydan.test'")).toEqual([])
})

test.describe("with no SMS gateway", () => {
  test.use({ town: { ports: { sms: undefined } } })

  test("sign-in offers e-mail only, and returns to the screen that asked", async ({
    phone,
    server,
  }) => {
    const page = await phone({ lang: "en", open: "staff" })
    await page.button("Sign in").click()
    await page.field("E-mail address").fill("Staff@Meydan.test")
    await expect(page.radio("Phone")).toHaveCount(0)
    await page.button("Send code").click()
    await page.field("Sign-in code").waitFor()
    const { text } = server.sent.find(({ title }) => title === "Your Meydan sign-in code")
    await page.field("Sign-in code").fill(text.match(/\d{6}/)[0])
    await page.button("Sign in").click()
    await expect(page.button("Action log")).toBeVisible()
  })
})
