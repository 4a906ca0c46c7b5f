"""A sample iCalendar feed with events around a given date."""

from datetime import date, timedelta


def build_sample_calendar(today: date) -> str:
    """Times are floating, so the events keep their wall-clock time in every time zone."""

    def format_day(day_offset: int) -> str:
        return (today + timedelta(days=day_offset)).strftime("%Y%m%d")

    events = [
        [
            "SUMMARY:Team stand-up",
            f"DTSTART:{format_day(-28)}T093000",
            "DURATION:PT15M",
            "RRULE:FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
        ],
        [
            "SUMMARY:Design review",
            f"DTSTART:{format_day(0)}T140000",
            f"DTEND:{format_day(0)}T153000",
            "LOCATION:Room 4",
            "DESCRIPTION:Bring the latest sketches. Join at https://meet.example/design",
        ],
        ["SUMMARY:Choir practice", f"DTSTART:{format_day(1)}T190000", "DURATION:PT2H", "RRULE:FREQ=WEEKLY"],
        ["SUMMARY:Offsite", f"DTSTART;VALUE=DATE:{format_day(3)}", f"DTEND;VALUE=DATE:{format_day(5)}"],
    ]
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Kadran//Sample//EN", "X-WR-CALNAME:Team calendar"]
    for index, properties in enumerate(events):
        lines += ["BEGIN:VEVENT", f"UID:sample-{index}", f"DTSTAMP:{format_day(0)}T000000Z"]
        lines += [*properties, "END:VEVENT"]
    return "\r\n".join([*lines, "END:VCALENDAR", ""])
