import { fold } from "@meydan/contracts"

/**
 * Identifies a pharmacy across spellings: `ÖRNEK`, `Eczane Örnek` and `Örnek Eczanesi` are equal.
 * It includes the E.164 `phone`, because one name can occur in several districts.
 */
export const getPharmacyKey = ({ name, phone }: { name: string; phone: string }): string => {
  const normalisedName = fold(name)
    .replace(/\b(eczanesi|eczane|ecz)\b/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "")
  return `${normalisedName} ${phone}`
}
