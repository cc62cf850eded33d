import { after, epochOf, type eventContentSchema, HOUR, type PostContent } from "@meydan/contracts"
import FormText from "components/FormText/FormText"
import MomentField from "components/MomentField/MomentField"
import type { ReactElement } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { z } from "zod"

const USUAL_LENGTH = 2 * HOUR

/** What the form holds. A news item leaves an event's own fields unused. */
export type PostDraft = Partial<z.input<typeof eventContentSchema>>

const EventFields = ({
  control,
}: {
  control: Control<PostDraft, unknown, PostContent>
}): ReactElement => {
  const { t } = useTranslation()
  const { field: start, fieldState: startState } = useController({ control, name: "startsAt" })
  const { field: end, fieldState: endState } = useController({ control, name: "endsAt" })

  // As in a calendar, the end follows the start.
  const moveTo = (startsAt: string): void => {
    const length = start.value && end.value ? epochOf(end.value) - epochOf(start.value) : 0
    start.onChange(startsAt)
    if (length > 0 || !end.value)
      end.onChange(after(startsAt, length || USUAL_LENGTH).toISOString())
  }

  return (
    <>
      <MomentField
        label={t("feed_starts")}
        value={start.value}
        onChange={moveTo}
        error={startState.error?.message}
      />
      <MomentField
        label={t("feed_ends")}
        value={end.value}
        onChange={end.onChange}
        error={endState.error?.message}
      />
      <FormText control={control} name="venue" label={t("feed_venue")} />
    </>
  )
}

export default EventFields
