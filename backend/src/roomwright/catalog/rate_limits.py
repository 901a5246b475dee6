"""Rate limits for the catalogue routes, which need no account."""

from roomwright.rate_limits import create_address_limit

CATALOG_SEARCH_LIMIT = create_address_limit(
    "catalog search", lambda settings: settings.catalog_search_limit_per_address
)
CATALOG_ASSET_LIMIT = create_address_limit(
    "catalog asset", lambda settings: settings.catalog_asset_limit_per_address
)
