/** Formats a Turkish E.164 number as `0532 123 45 67`. Other numbers are returned unchanged. */
export const formatPhone = (e164: string): string =>
  e164.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, "0$1 $2 $3 $4")
