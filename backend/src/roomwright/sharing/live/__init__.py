"""The WebSocket that tells an open plan about changes and about who else has it open."""
