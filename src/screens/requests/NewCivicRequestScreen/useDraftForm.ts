import { type AppForm, useAppForm } from "hooks/useAppForm"
import { usePosition } from "hooks/usePosition"
import { useAppDispatch } from "hooks/useStore"
import { useEffect, useState } from "react"
import {
  type Draft,
  type FilledRequestForm,
  isWorthKeeping,
  type RequestForm,
  requestFormSchema,
} from "store/drafts/draft"
import { draftRemoved, draftWritten } from "store/drafts/slice"

type DraftForm = { form: AppForm<RequestForm, FilledRequestForm>; locating: boolean }

/** A request's form that saves every change, and puts a missing pin at a fresh position. */
export const useDraftForm = (start: Draft): DraftForm => {
  const dispatch = useAppDispatch()
  const { locate } = usePosition()
  const form = useAppForm<RequestForm, FilledRequestForm>(requestFormSchema, start.form)
  const { watch, getValues, setValue } = form
  const [locating, setLocating] = useState(start.form.point === null)

  useEffect(() => {
    const saving = watch(() => {
      // The store freezes what it is given, and the form goes on writing to its own values.
      const { point, photos, ...text } = getValues()
      const typed = { ...text, point: point && { ...point }, photos: [...photos] }
      dispatch(
        isWorthKeeping(typed) ? draftWritten({ ...start, form: typed }) : draftRemoved(start.key),
      )
    })
    return saving.unsubscribe
  }, [watch, getValues, dispatch, start])

  useEffect(() => {
    if (!locating) return
    void locate()
      .then(({ point }) => {
        if (point && !getValues("point")) setValue("point", point, { shouldValidate: true })
      })
      .finally(() => setLocating(false))
  }, [locating, locate, getValues, setValue])

  return { form, locating }
}
