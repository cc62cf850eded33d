import {
  type ListedRequest,
  REQUEST_STATUS_NAMES,
  type RequestCategory,
  requestCategorySchema,
  type RequestKind,
  requestKindSchema,
  type RequestStatus,
} from "@meydan/contracts"
import { useLanguage } from "hooks/useLanguage"
import { useTranslation } from "react-i18next"
import type { Option } from "types/choice"

type RequestWords = {
  kinds: Option<RequestKind>[]
  categories: Option<RequestCategory>[]
  status: (status: RequestStatus) => string
  /** `Sorun · Aydınlatma` */
  subject: (request: ListedRequest) => string
}

export const useRequestWords = (): RequestWords => {
  const { t } = useTranslation()
  const language = useLanguage()
  const kindName = (kind: RequestKind): string => t(`request_kind_${kind}`)
  const categoryName = (category: RequestCategory): string => t(`request_category_${category}`)
  return {
    kinds: requestKindSchema.options.map((value) => ({ value, label: kindName(value) })),
    categories: requestCategorySchema.options.map((value) => ({
      value,
      label: categoryName(value),
    })),
    status: (status) => REQUEST_STATUS_NAMES[status][language],
    subject: ({ kind, category }) => `${kindName(kind)} · ${categoryName(category)}`,
  }
}
