import type { BusNoticeDraft, busNoticeDraftSchema } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import type { Control } from "react-hook-form"
import type { z } from "zod"

export type NoticeFormControl = Control<
  z.input<typeof busNoticeDraftSchema>,
  unknown,
  BusNoticeDraft
>

/** A line or a stop that a notice applies to. */
export type NoticeTarget = { id: string; name: string }

export type TargetOptions<Target> = {
  label: string
  query: QueryState<Target[]>
  /** The second line of a row, which distinguishes targets with the same name. */
  getDescription: (target: Target) => string
}
