from datetime import timedelta
from threading import Event

from kadran.scheduler import Job, run_with_advisory_lock, start_scheduler

INTERVAL = timedelta(hours=1)


def test_job_is_skipped_only_while_another_connection_runs_it(client):
    runs = []

    async def record_run(_engine):
        runs.append("competitor")

    async def start_competitor(engine):
        runs.append("holder")
        await run_with_advisory_lock(engine, competitor)

    competitor = Job("same_name", INTERVAL, record_run)

    for job in (Job("same_name", INTERVAL, start_competitor), competitor):
        client.portal.call(run_with_advisory_lock, client.app.state.engine, job)

    assert runs == ["holder", "competitor"]


def test_scheduler_repeats_a_job(client):
    events = [Event(), Event()]
    pending_events = iter(events)

    async def set_next_event(_engine):
        next(pending_events, Event()).set()

    job = Job("repeated", timedelta(milliseconds=50), set_next_event)
    scheduler = client.portal.call(start_scheduler, client.app.state.engine, [job])

    assert events[1].wait(timeout=20)
    scheduler.shutdown()
