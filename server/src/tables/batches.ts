/** Keeps a multi-row insert well below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000

export const splitIntoBatches = <Row>(rows: Row[]): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  )
