"""The path tracer. Only a render worker imports it, because it loads Mitsuba."""
