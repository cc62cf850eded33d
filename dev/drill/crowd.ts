import type { Database } from "../../server/src/db/connect.ts"

/**
 * Adds `size` users, each with a phone and a 160-character token. A quarter are donors whom a `0+`
 * request suits, a quarter have such a group but no alerts, and the rest have another or none.
 */
export const addCrowd = async (db: Database, size: number): Promise<void> => {
  await db.$client.query(
    `with people as (
       insert into users (email, invite_code, language, blood_group, blood_alerts, created_at)
       select 'crowd-' || n || '@meydan.test', 'crowd-' || n,
         case when n % 9 = 0 then 'en' else 'tr' end,
         (array['0+', '0+', 'A+', null])[n % 4 + 1], n % 2 = 0, now()
       from generate_series(1, $1::int) as n returning id),
     signed_in as (
       insert into sessions (user_id, refresh_hash, rotated_at)
       select id, id, now() from people returning id, user_id)
     insert into devices (token, platform, user_id, session_id, registered_at)
     select repeat(md5(id::text), 5), case when id::text < '4' then 'ios' else 'android' end,
       user_id, id, now()
     from signed_in`,
    [size],
  )
  await db.$client.query("vacuum analyze users, devices")
}
