import { type Day, shiftDay } from "@meydan/contracts"
import { lt, sql } from "drizzle-orm"
import type { Transaction } from "../../db/connect.ts"
import { streaks } from "../../db/schema/points.ts"

export const extendStreak = async (tx: Transaction, userId: string, today: Day): Promise<void> => {
  const days = sql`case when ${streaks.lastDay} = ${shiftDay(today, -1)} then ${streaks.days} + 1 else 1 end`
  await tx
    .insert(streaks)
    .values({ userId, days: 1, longest: 1, lastDay: today })
    .onConflictDoUpdate({
      target: streaks.userId,
      set: { days, longest: sql`greatest(${streaks.longest}, ${days})`, lastDay: today },
      setWhere: lt(streaks.lastDay, today),
    })
}
