import type { User } from "@meydan/contracts"
import type { UserRow } from "../../db/schema/accounts.ts"

export const presentUser = (user: UserRow): User => ({
  id: user.id,
  role: user.role,
  displayName: user.displayName,
  phone: user.phone,
  email: user.email,
  language: user.language,
  bloodGroup: user.bloodGroup,
  bloodConsentAt: user.bloodConsentAt?.toISOString() ?? null,
  bloodAlerts: user.bloodAlerts,
  requestAlerts: user.requestAlerts,
  rewardAlerts: user.rewardAlerts,
  staffBloodAlerts: user.staffBloodAlerts,
  inviteCode: user.inviteCode,
  invitedBy: user.invitedBy,
  points: user.points,
  createdAt: user.createdAt.toISOString(),
})
