// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"
import { createInstance, type ParseKeys } from "i18next"
import { initReactI18next } from "react-i18next"
import en from "./en"
import tr from "./tr"

declare module "i18next" {
  interface CustomTypeOptions {
    keySeparator: false
    resources: { translation: typeof tr }
  }
}

export type TextKey = ParseKeys

const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: "tr",
  resources: { tr: { translation: tr }, en: { translation: en } },
  keySeparator: false,
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
})

export default i18n
