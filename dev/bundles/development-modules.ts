/** `modulePaths` are relative to the project root. */
export const findDevelopmentModules = (modulePaths: string[]): string[] =>
  modulePaths.filter((path) => /^(dev|test|bench)\//.test(path))
