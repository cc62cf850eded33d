import type { ChatMessage, Language } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { detectAdviceRequest } from "./advice/detect.ts"
import { REFUSALS } from "./advice/refusals.ts"
import { buildModelMessages } from "./prompt.ts"
import { retrieveFindings } from "./retrieval/retrieve.ts"
import { getDefaultReply } from "./default-replies.ts"
import { detectLanguage } from "./text/language.ts"
import { extractAppLinks } from "./text/markdown.ts"

const MAX_SOURCE_LINKS = 3

const TEXT = {
  tr: { sources: "Kaynak", interrupted: "Yanıtım yarıda kesildi; kentin kayıtlarına baktım." },
  en: {
    sources: "Source",
    interrupted: "My answer was cut short, so I checked the town's records.",
  },
}

type AnswerInput = {
  question: string
  /** The thread's latest messages, oldest first. */
  history: ChatMessage[]
  defaultLanguage: Language
}

/** Writes a refusal, the model's answer, or the findings themselves if no model answers. */
export const generateAnswer = async (
  deps: Deps,
  { question, history, defaultLanguage }: AnswerInput,
  onText: (chunk: string) => void,
  signal: AbortSignal,
): Promise<void> => {
  const writeParagraphs = (markdown: string): void => {
    for (const paragraph of markdown.split(/(?<=\n\n)/)) onText(paragraph)
  }

  const language = detectLanguage(question) ?? defaultLanguage
  const adviceKind = detectAdviceRequest(question)
  if (adviceKind) return writeParagraphs(REFUSALS[adviceKind][language])

  const earlierQuestions = history.filter(({ role }) => role === "user").map(({ text }) => text)
  const findings = await retrieveFindings(deps, question, language, earlierQuestions)
  const directAnswer = findings ?? getDefaultReply(question, language)
  signal.throwIfAborted()
  if (!deps.answerModel) return writeParagraphs(directAnswer)

  const { town, clock } = deps
  const prompt = buildModelMessages({
    town,
    now: clock.now(),
    language,
    findings,
    history,
    question,
  })
  let modelAnswer = ""
  const handleModelText = (chunk: string): void => {
    modelAnswer += chunk
    onText(chunk)
  }
  try {
    await deps.answerModel.streamAnswer(prompt, handleModelText, signal)
  } catch (error) {
    signal.throwIfAborted()
    deps.log.warn({ err: error }, "model request failed; sending the direct answer")
    if (modelAnswer.trim()) onText(`…\n\n*${TEXT[language].interrupted}*\n\n`)
    return writeParagraphs(directAnswer)
  }

  const sourceLinks = extractAppLinks(findings ?? "").slice(0, MAX_SOURCE_LINKS)
  if (sourceLinks.length > 0 && extractAppLinks(modelAnswer).length === 0) {
    onText(`\n\n${TEXT[language].sources}: ${sourceLinks.join(" · ")}`)
  }
}
