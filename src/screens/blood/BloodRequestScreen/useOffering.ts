import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useUser } from "hooks/useUser"
import { useState } from "react"
import { useOfferBloodMutation } from "services/api/blood"
import type { BloodParams } from "../routes"

export type Offering = {
  /** Whether the self-check is due. */
  checking: boolean
  begin: () => void
  cancel: () => void
  /** Makes the offer, or repeats it to see the number again. */
  reveal: () => void
  /** Held only while the screen is open. */
  contactPhone: string | undefined
  busy: boolean
  error: unknown
}

/** The way from "I can donate" to the contact, through sign-in for a guest. */
export const useOffering = ({ id, offering = false }: BloodParams["BloodRequest"]): Offering => {
  const navigation = useNavigation()
  const user = useUser()
  const showing = useIsFocused()
  const [wanted, setWanted] = useState(offering)
  const [offer, { data, isLoading, error }] = useOfferBloodMutation()

  const reveal = async (): Promise<void> => {
    if ((await offer(id)).data) setWanted(false)
  }

  return {
    checking: wanted && showing && user !== null,
    begin: () => {
      setWanted(true)
      if (!user) navigation.navigate("SignIn")
    },
    cancel: () => setWanted(false),
    reveal: () => void reveal(),
    contactPhone: data?.contactPhone,
    busy: isLoading,
    error,
  }
}
