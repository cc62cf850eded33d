/** Every row of every table, the job queue's included, as sorted text keyed by table name. */
export const dumpTables = async (server) => {
  const tables = await server.query(
    "select relname as name, relid::regclass::text as identifier from pg_stat_user_tables",
  )
  const rowsByTable = {}
  for (const { name, identifier } of tables) {
    const rows = await server.query(`select t::text as text from ${identifier} t order by 1`)
    rowsByTable[name] = rows.map(({ text }) => text)
  }
  return rowsByTable
}

export const findTablesContaining = (rowsByTable, text) =>
  Object.keys(rowsByTable)
    .filter((name) => rowsByTable[name].some((row) => row.includes(text)))
    .toSorted()
