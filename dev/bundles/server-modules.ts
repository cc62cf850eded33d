import { build, type Plugin } from "esbuild"
import { projectRoot } from "../expo.ts"

/** Skips npm packages and Node's own modules, but follows imports into the other workspaces. */
const externalPackagesPlugin: Plugin = {
  name: "external-packages",
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === "entry-point" || path.startsWith("@meydan/") ? undefined : { external: true },
    ),
}

/** Returns every project file that `entryPoint` imports, statically or dynamically. */
export const listServerModules = async (entryPoint: string): Promise<string[]> => {
  const { metafile } = await build({
    absWorkingDir: projectRoot,
    entryPoints: [entryPoint],
    plugins: [externalPackagesPlugin],
    platform: "node",
    format: "esm",
    bundle: true,
    metafile: true,
    write: false,
  })
  return Object.keys(metafile.inputs)
}
