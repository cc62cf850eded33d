import { expect } from "@playwright/test"

/** Waits until the phone's persistent storage contains each of `texts`, then restarts offline. */
export const restartOfflineWhenStored = async (page, ...texts) => {
  const findMissingTexts = async () => {
    const stored = await page.evaluate(() => Object.values(localStorage).join())
    return texts.filter((text) => !stored.includes(text))
  }
  await expect.poll(findMissingTexts, { intervals: [200] }).toEqual([])
  await page.setOnline(false)
  await page.restart()
}
