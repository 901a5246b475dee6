"""The metadata of every table, for Alembic."""

from sqlmodel import SQLModel

import roomwright.accounts.models
import roomwright.billing.models
import roomwright.catalog.models
import roomwright.jobs.models
import roomwright.media.models
import roomwright.photo_3d.models
import roomwright.plans.models
import roomwright.rendering.models  # noqa: F401

metadata = SQLModel.metadata
