import { messagesIn } from "@meydan/contracts"
import { toNestErrors } from "@hookform/resolvers"
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form"
import { failureOf } from "services/failure"
import type { z } from "zod"
import { useLanguage } from "./useLanguage"

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Makes a press handler. What `send` throws is shown beside its field, or as `failure`. */
  submit: (send: (values: Output) => Promise<unknown>) => () => void
  busy: boolean
  failure: string | undefined
}

/** A form that is checked by the same schema, in the same words, as the server checks it. */
export const useAppForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): AppForm<Input, Output> => {
  const language = useLanguage()
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, messagesIn(language))
      if (result.success) return { values: result.data, errors: {} }
      const problems = result.error.issues.map(
        ({ path, code, message }) => [path.join("."), { type: code, message }] as const,
      )
      return { values: {}, errors: toNestErrors(Object.fromEntries(problems.reverse()), options) }
    },
  })

  const showFailure = (error: unknown): void => {
    const { message, details } = failureOf(error)
    const fields = Object.entries(details?.fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    )
    for (const [name, problem] of fields) form.setError(name as Path<Input>, { message: problem })
    if (fields.length === 0) form.setError("root", { message })
  }

  return {
    ...form,
    busy: form.formState.isSubmitting,
    failure: form.formState.errors.root?.message,
    submit: (send) => () => void form.handleSubmit((values) => send(values).catch(showFailure))(),
  }
}
