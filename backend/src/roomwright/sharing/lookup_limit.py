"""The rate limit of the routes that take a link token, which is unguessable without it too."""

from roomwright.rate_limits import create_address_limit

LINK_LOOKUP_LIMIT = create_address_limit(
    "link lookup", lambda settings: settings.link_lookup_limit_per_address
)
