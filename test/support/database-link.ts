import { once } from "node:events"
import { connect, createServer } from "node:net"

/** A relay in front of a test's database. Cutting it looks to a server like a PostgreSQL restart. */
export const databaseLink = async (databaseUrl) => {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = new Set()
  let up = true
  const relay = createServer((client) => {
    if (!up) return client.destroy()
    const database = connect(Number(port || 5432), hostname)
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(from)
      from
        .setNoDelay()
        .on("error", () => to.destroy())
        .pipe(to)
    }
  })
  await once(relay.listen(0, "127.0.0.1"), "listening")

  const cut = () => {
    up = false
    sockets.forEach((socket) => socket.destroy())
  }
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut,
    restore: () => void (up = true),
    stop: () => {
      cut()
      relay.close()
    },
  }
}
