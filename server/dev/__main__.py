"""The development server: `python -m dev`. It reads DATABASE_URL, HOST and PORT."""

import argparse
import asyncio
import logging
import os
import sys
from pathlib import Path

from dev.app import build_dev_settings, create_dev_app
from dev.database import DatabaseSetupError, create_database_if_missing, get_database_url
from dev.demo_catalog.catalog import DemoCatalog
from dev.seed.runner import seed_database
from komshu.http_server import run_http_server
from komshu.migrations.runner import upgrade_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--demo-photos", type=Path, help="seed an empty database, using the photos in this directory"
    )
    arguments = parser.parse_args()
    logging.basicConfig(level=logging.WARNING)

    try:
        database_url = get_database_url()
        asyncio.run(create_database_if_missing(database_url))
    except DatabaseSetupError as error:
        sys.exit(str(error))
    upgrade_database(database_url)

    settings = build_dev_settings(database_url)
    catalog = DemoCatalog(photo_directory=arguments.demo_photos)
    asyncio.run(seed_database(settings, catalog, with_demo_data=arguments.demo_photos is not None))
    # After the seed, whose pushes and mails would fill the terminal.
    logging.getLogger("dev.fakes").setLevel(logging.INFO)
    # Any ID token signs in here, so the default address is loopback.
    host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    print(f"The API server is starting at http://{host}:{port}", flush=True)
    run_http_server(create_dev_app(settings, catalog), host=host, port=port)


if __name__ == "__main__":
    main()
