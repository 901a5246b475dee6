"""The `roomwright` command. Each subcommand reads only the settings that it uses."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn
from uuid import UUID

import typer
import uvicorn
from sqlmodel import Session

from roomwright.accounts.service import find_user_by_email
from roomwright.app import create_openapi_document
from roomwright.billing import grants
from roomwright.billing.service import get_billing_status
from roomwright.billing.tiers import Tier
from roomwright.catalog import seed
from roomwright.catalog.assets import prebuild
from roomwright.catalog.importing.entries import SourceError
from roomwright.catalog.schemas import ProductQuery
from roomwright.catalog.service import list_products
from roomwright.database import create_database_engine, create_session
from roomwright.limits import MAX_SEARCH_QUERY_LENGTH
from roomwright.main import create_production_app, create_production_worker
from roomwright.media.s3 import S3MediaStorage, S3Settings
from roomwright.media.storage import MediaStorage, MediaStorageError
from roomwright.settings import DatabaseSettings, InvalidSettingsError, load_settings
from roomwright.sharing.live.schemas import MAX_CLIENT_MESSAGE_BYTES
from roomwright.worker import WorkerQueue, consume_queue

# Above a proxy's usual 60 s, so that it never reuses a connection that the API is closing.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 25
# Uvicorn kills a process that does not answer in time, and a new one is silent while it imports.
PROCESS_START_TIMEOUT_SECONDS = 120

cli = typer.Typer(
    help="Operate a Roomwright server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def report_invalid_settings() -> Iterator[None]:
    try:
        yield
    except InvalidSettingsError as error:
        exit_with_error(str(error))


@contextmanager
def open_transaction() -> Iterator[Session]:
    with report_invalid_settings():
        engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session(engine) as session:
            yield session
            session.commit()
    finally:
        engine.dispose()


def create_media_storage() -> MediaStorage:
    with report_invalid_settings():
        return S3MediaStorage(load_settings(S3Settings))


@contextmanager
def change_account(email: str) -> Iterator[tuple[Session, UUID]]:
    """Yield a transaction and the id of the user with `email`, then print the resulting status."""
    with open_transaction() as session:
        user = find_user_by_email(session, email)
        if user is None:
            exit_with_error(f"No account has the e-mail address {email}.")
        yield session, user.id
        status = get_billing_status(session, user.id)
    typer.echo(f"{user.email}: tier {status.tier}, {status.credits.balance} credits")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API."""
    # Checked here because Uvicorn restarts a worker process that fails to start.
    with report_invalid_settings():
        create_production_app()
    uvicorn.run(
        "roomwright.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_CLIENT_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_START_TIMEOUT_SECONDS,
    )


@cli.command()
def run_worker(
    queue: Annotated[WorkerQueue, typer.Option()],
    concurrency: Annotated[int, typer.Option(min=1)] = 2,
) -> None:
    """Run the tasks of one queue. The maintenance worker also runs the scheduler."""
    with report_invalid_settings():
        worker = create_production_worker()
    consume_queue(worker, queue, concurrency, log_level="INFO")


@cli.command()
def grant_tier(
    email: str,
    tier: Tier,
    days: Annotated[int, typer.Option(min=1, max=3650)] = grants.PERIOD_DAYS,
) -> None:
    """Grant TIER in place of earlier grants. `free` ends them. Store purchases stay in force."""
    with change_account(email) as (session, user_id):
        grants.grant_tier(session, user_id, tier, days)


@cli.command()
def grant_credits(email: str, count: Annotated[int, typer.Argument(min=1, max=100_000)]) -> None:
    """Grant COUNT pack credits."""
    with change_account(email) as (session, user_id):
        grants.grant_pack_credits(session, user_id, count)


@cli.command()
def seed_catalog() -> None:
    """Write the generated products to the database, unless it has their current version."""
    with open_transaction() as session:
        has_changed = seed.seed_catalog(session)
    typer.echo("Seeded the catalogue." if has_changed else "The catalogue is up to date.")


@cli.command()
def import_catalog(sources: Annotated[list[Path], typer.Argument(exists=True)]) -> None:
    """Import SOURCES: directories of GLB files with a manifest.csv, or .sh3f libraries."""
    # Imported here because it loads the mesh libraries, which no other command needs.
    from roomwright.catalog.importing import service as importing

    storage = create_media_storage()
    has_failures = False
    for source in sources:
        try:
            with open_transaction() as session:
                report = importing.import_catalog(session, storage, source)
        except SourceError as error:
            exit_with_error(str(error))
        except MediaStorageError as error:
            exit_with_error(f"Media storage failed: {error}")
        for failure in report.failures:
            typer.echo(f"{source}: {failure.location}: {failure.reason}", err=True)
        typer.echo(f"{source}: {len(report.product_ids)} imported, {len(report.failures)} failed.")
        has_failures |= bool(report.failures)
    raise typer.Exit(1 if has_failures else 0)


@cli.command()
def search_catalog(queries: list[str]) -> None:
    """Print the first results of each of QUERIES as one line of JSON."""
    if any(len(query) > MAX_SEARCH_QUERY_LENGTH for query in queries):
        exit_with_error(f"A query exceeds {MAX_SEARCH_QUERY_LENGTH} characters.")
    with open_transaction() as session:
        for query in queries:
            page = list_products(session, ProductQuery(query=query))
            typer.echo(json.dumps([product.model_dump() for product in page.products]))


@cli.command()
def build_catalog_assets(
    category: Annotated[str | None, typer.Option(help="Only this category's products.")] = None,
    processes: Annotated[int, typer.Option(min=1)] = 2,
) -> None:
    """Build every missing model, symbol and default thumbnail into media storage."""
    storage = create_media_storage()
    with open_transaction() as session:
        sources = prebuild.list_current_sources(session, category)
    if not sources:
        exit_with_error("No product is listed. Run seed-catalog, and check --category.")
    try:
        with typer.progressbar(length=len(sources), label="Building") as progress:
            errors = asyncio.run(
                prebuild.build_assets(storage, sources, processes, lambda: progress.update(1))
            )
    except MediaStorageError as error:
        exit_with_error(f"Media storage failed: {error}")
    if errors:
        exit_with_error("\n".join(errors))
    typer.echo(f"Media storage has the assets of all {len(sources)} models.")


@cli.command("detect-plan")
def detect_plans(
    images: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Print the walls and openings in each of IMAGES as one line of JSON, in its pixels."""
    # Imported here because it loads the vision libraries, which no other command needs.
    from roomwright.photo_plan.detection.files import UnreadableImageError, detect_plan_in_file

    for path in images:
        try:
            typer.echo(detect_plan_in_file(path).model_dump_json())
        except UnreadableImageError as error:
            exit_with_error(str(error))


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))
