const { availableParallelism } = require("node:os")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

/** The phone app and the browser preview are bundled alike, each from its own folder. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  // Metro's default uses a single worker on two cores.
  config.maxWorkers = Math.max(config.maxWorkers, Math.min(availableParallelism(), 4))
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo")
  config.resolver.assetExts = [...config.resolver.assetExts.filter((ext) => ext !== "svg"), "wasm"]
  config.resolver.sourceExts.push("svg")
  return withNativeWind(config, {
    input: `${__dirname}/global.css`,
    configPath: `${__dirname}/tailwind.config.js`,
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
