export const getOptionLetter = (index: number): string => "ABCD".charAt(index)
