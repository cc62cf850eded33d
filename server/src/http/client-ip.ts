import { BlockList, isIP } from "node:net"
import { type Deps, perServer } from "../core/deps.ts"
import type { HttpContext } from "./endpoint.ts"

const familyOf = (ip: string): "ipv4" | "ipv6" => (isIP(ip) === 6 ? "ipv6" : "ipv4")

const trustedProxies = perServer(({ settings }) => {
  const proxies = new BlockList()
  for (const entry of settings.TRUSTED_PROXIES) {
    const [ip = "", prefix] = entry.split("/")
    if (prefix) proxies.addSubnet(ip, Number(prefix), familyOf(ip))
    else proxies.addAddress(ip, familyOf(ip))
  }
  return proxies
})

/** The nearest hop that is not one of the town's own proxies. Anything beyond it can be forged. */
export const clientIp = (deps: Deps, c: HttpContext): string => {
  const peer = c.env.incoming.socket.remoteAddress ?? ""
  const forwarded = c.req.header("X-Forwarded-For")?.split(",") ?? []
  const hops = [...forwarded.map((hop) => hop.trim()), peer]
  return hops.findLast((hop) => !trustedProxies(deps).check(hop, familyOf(hop))) ?? peer
}
