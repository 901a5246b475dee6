"""The development entry: `python -m dev`."""

import os
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.canned_processors import ProcessorMode
from dev.connectivity import list_connection_errors
from dev.database import (
    create_database,
    drop_database,
    get_database_url,
    get_redis_url,
    migrate_database,
)
from dev.seed import TEST_PASSWORD, get_test_email, seed_database
from roomwright.billing.tiers import Tier
from roomwright.catalog.seed import seed_catalog
from roomwright.database import create_database_engine, create_session

BACKEND_DIRECTORY = Path(__file__).parent.parent


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    with create_session(engine) as session:
        seed_catalog(session)
        seed_database(session)
        session.commit()
    engine.dispose()


def serve_dev_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    reload: Annotated[
        bool, typer.Option("--reload", help="Restart when the code changes.")
    ] = False,
    reset_database: Annotated[
        bool, typer.Option("--reset-database", help="Drop the database first.")
    ] = False,
    processors: Annotated[
        ProcessorMode, typer.Option(help="Replace the AI processors with stand-ins.")
    ] = ProcessorMode.REAL,
) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then run the API and its workers."""
    database_url = get_database_url()
    if errors := list_connection_errors(database_url, get_redis_url()):
        typer.echo("\n".join(errors), err=True)
        raise typer.Exit(1)
    if reset_database:
        drop_database(database_url)
    prepare_database(database_url)
    emails = ", ".join(get_test_email(tier) for tier in Tier)
    typer.echo(f"Test logins: {emails} (password {TEST_PASSWORD})")

    # The reloader builds the app in another process, which inherits only the environment.
    public_host = "localhost" if host in ("127.0.0.1", "0.0.0.0") else host
    os.environ.setdefault("PUBLIC_URL", f"http://{public_host}:{port}")
    os.environ["PROCESSORS"] = processors
    uvicorn.run(
        "dev.workers:create_dev_app_with_workers",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=[str(BACKEND_DIRECTORY / name) for name in ("src", "dev")] if reload else None,
        access_log=False,
    )


if __name__ == "__main__":
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(serve_dev_api)
    cli()
