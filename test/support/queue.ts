/** Ends every pause between attempts, and waits for those attempts. */
export const retryNow = async (server, times = 1) => {
  for (let time = 0; time < times; time += 1) {
    await server.jobsDone()
    await server.query(`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now())`)
    // The signal that adding a job gives, without which idle workers would wait for their next poll.
    await server.query(`select pg_notify('jobs:insert', '{"count": 10}')`)
  }
  await server.jobsDone()
}
