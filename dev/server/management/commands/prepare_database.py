from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2).ping()
    except redis.RedisError as error:
        raise CommandError("Redis is unreachable. Start it, or set REDIS_URL in .env.") from error


def create_database(*, drop_existing: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        maintenance = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is unreachable. Start it, or set DATABASE_URL in .env ({cause}).") from error
    with maintenance:
        if drop_existing:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database first")
        parser.add_argument("--demo", action="store_true", help="load the demo data if it is missing")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(drop_existing=options["reset"])
        call_command("migrate", verbosity=0)
        if options["demo"]:
            call_command("load_demo")
