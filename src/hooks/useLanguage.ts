import type { Language } from "@meydan/contracts"
import { useTranslation } from "react-i18next"

export const useLanguage = (): Language => (useTranslation().i18n.language === "en" ? "en" : "tr")
