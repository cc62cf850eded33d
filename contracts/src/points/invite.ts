import { z } from "zod"

/** What each side of an invite earns. */
export const INVITE_POINTS = 100
export const INVITES_PER_USER = 20

export const invitationSchema = z.object({
  code: z.string(),
  /** The page to share. */
  url: z.string(),
  /** How many of the user's invites have been paid. */
  used: z.number().int(),
})
export type Invitation = z.infer<typeof invitationSchema>
