import {
  type BloodGroup,
  type BloodRequest,
  bloodGroupSchema,
  canGiveTo,
  type User,
} from "@meydan/contracts"

/** With a true minus sign: a hyphen is easy to miss, and screen readers skip it. */
export const groupLabel = (group: BloodGroup): string => group.replace("-", "−")

export const GROUP_OPTIONS = bloodGroupSchema.options.map((value) => ({
  value,
  label: groupLabel(value),
}))

export const matchesUser = (request: BloodRequest, user: User | null): boolean =>
  user?.bloodGroup ? !request.mine && canGiveTo(user.bloodGroup, request.bloodGroup) : false
