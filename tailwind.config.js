const { spacing } = require("tailwindcss/defaultTheme")
const colors = require("./src/theme/colors.json")

// Type is in rem and spacing in px, so that larger system text grows the words and not the gaps.
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`]
const inPixels = ([name, size]) => [name, size.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`)]

module.exports = {
  darkMode: "class",
  presets: [require("nativewind/preset")],
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: "transparent" },
    spacing: Object.fromEntries(Object.entries(spacing).map(inPixels)),
    fontFamily: {
      regular: "Montserrat-Regular",
      medium: "Montserrat-Medium",
      semibold: "Montserrat-SemiBold",
      bold: "Montserrat-Bold",
    },
    fontSize: {
      figure: type(36, 44),
      large: type(22, 28),
      section: type(20, 24),
      tab: type(18, 23),
      header: type(16, 20),
      row: type(15, 19),
      body: type(14, 22),
      secondary: type(13, 20),
      caption: type(12, 16),
      // No line height: on iOS it shifts the text of a single-line TextInput and breaks its scrolling.
      input: `${14 / 16}rem`,
      inputLarge: `${20 / 16}rem`,
    },
    borderRadius: {
      none: "0px",
      tail: "2px",
      bar: "6px",
      box: "10px",
      card: "12px",
      raised: "20px",
      full: "9999px",
    },
  },
}
