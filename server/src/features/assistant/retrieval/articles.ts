import { optionalText, typedText } from "@meydan/contracts"
import { z } from "zod"
import { perServer } from "../../../core/deps.ts"
import { screenSchema } from "./screens.ts"

const articleSchema = z.object({
  title: typedText(1, 120),
  titleEn: optionalText(120),
  body: typedText(1, 900),
  bodyEn: optionalText(900),
  /** Further words, in either language, that find the article. */
  keywords: optionalText(1000),
  /** The screen that the answer links to. */
  screen: screenSchema.optional(),
})

export type Article = z.infer<typeof articleSchema> & { id: string }

/** The town directory's `articles.json`, read once per process. */
export const getArticles = perServer(({ town }): Article[] => {
  const articles = town.read("articles.json", z.array(articleSchema)) ?? []
  return articles.map((article, index) => ({ ...article, id: `article-${index}` }))
})
