import { z } from "zod"
import { saying } from "../core/index.ts"
import { userSchema } from "./user.ts"

export const SIGN_IN_CODE_LENGTH = 6

export const codeRequestSchema = z.object({
  /** A phone number or an e-mail address, as typed. */
  address: z.string().trim().min(1).max(254),
})
export type CodeRequest = z.infer<typeof codeRequestSchema>

export const verificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .max(20)
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .refine(
      (code) => /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH,
      saying({ tr: "Kod altı rakamdan oluşur.", en: "The code has six digits." }),
    ),
  inviteCode: z.string().trim().max(40).optional(),
})
export type Verification = z.infer<typeof verificationSchema>

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) })

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type Tokens = z.infer<typeof tokensSchema>

export const signedInSchema = tokensSchema.extend({ user: userSchema })
export type SignedIn = z.infer<typeof signedInSchema>
