import type { BloodRequest } from "@meydan/contracts"

export const canOffer = ({ status, mine, myOffer }: BloodRequest): boolean =>
  status === "open" && !mine && myOffer !== "coming" && myOffer !== "donated"

export const hasActiveOffer = ({ status, myOffer }: BloodRequest): boolean =>
  status === "open" && myOffer === "coming"
