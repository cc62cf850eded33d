/** What only the server knows of a user's round: today's, or with `practice` the other. */
export const secretOf = async (server, userId, game, { practice = false } = {}) => {
  const [{ play }] = await server.query(
    `select play from game_rounds where user_id = $1 and game = $2 and (day is null) = $3
     order by day desc`,
    [userId, game, practice],
  )
  return play
}

export const winningMoves = ({ game, answer, places, solution }) => {
  if (game === "word") return [{ game, guess: answer }]
  if (game === "line") return [{ game, turns: solution }]
  return places.map(({ lat, lng }, stage) => ({ game, stage, pin: { lat, lng } }))
}

/** Starts a round through the API, and gives it with its secret and ways to move in it. */
export const startRound = async (server, user, game, options = {}) => {
  const round = (await user.post("/games/rounds", { game, ...options })).body
  const secret = await secretOf(server, user.id, game, options)
  const move = async (body) =>
    (await user.post(`/games/rounds/${round.id}/moves`, { game, ...body })).body
  const win = async () => {
    let latest
    for (const body of winningMoves(secret)) latest = await move(body)
    return latest
  }
  return { round, secret, move, win }
}
