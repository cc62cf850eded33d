module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: [
    [
      "module-resolver",
      { root: [`${__dirname}/src`], extensions: [".ts", ".tsx", ".js", ".json"] },
    ],
  ],
}
