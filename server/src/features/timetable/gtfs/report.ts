const EXAMPLES_KEPT = 3

type Finding = { count: number; examples: Set<string> }

/** Collects what an import repaired or skipped. `subject` is the id of the row concerned. */
export type ImportReport = {
  progress: (step: string) => void
  repaired: (what: string, subject: string) => void
  skipped: (what: string, subject: string) => void
  summary: () => string[]
}

export const createImportReport = (progress: (step: string) => void = () => {}): ImportReport => {
  const findings = new Map<string, Finding>()
  const note = (what: string, subject: string): void => {
    const finding = findings.get(what) ?? { count: 0, examples: new Set() }
    finding.count += 1
    if (finding.examples.size < EXAMPLES_KEPT) finding.examples.add(`"${subject.slice(0, 60)}"`)
    findings.set(what, finding)
  }
  return {
    progress,
    repaired: (what, subject) => note(`Repaired ${what}`, subject),
    skipped: (what, subject) => note(`Skipped ${what}`, subject),
    summary: () =>
      [...findings]
        .map(([what, { count, examples }]) => `${what}: ${count} (${[...examples].join(", ")})`)
        .sort(),
  }
}
