"""The process's one LISTEN connection, which is separate from the connection pool."""

import asyncio
import logging
from typing import NoReturn

import psycopg
from psycopg import sql
from pydantic import ValidationError

from dawakosh.core.database import CONNECT_TIMEOUT_SECONDS
from dawakosh.core.events import EVENT_CHANNEL, Event
from dawakosh.realtime.hub import EventHub

APPLICATION_NAME = "dawakosh-listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 10
KEEPALIVE_PROBE_COUNT = 3

logger = logging.getLogger(__name__)


async def run_listener(database_url: str, hub: EventHub) -> NoReturn:
    """Dispatch events to `hub` until cancelled, reconnecting after every database error."""
    while True:
        try:
            await _listen_for_events(database_url, hub)
        except psycopg.Error as error:
            logger.warning("Event listener disconnected: %s", error)
        finally:
            hub.mark_listener_lost()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(database_url: str, hub: EventHub) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection sends nothing, so only TCP keepalives detect an unreachable host.
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_count=KEEPALIVE_PROBE_COUNT,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        hub.mark_listener_connected()
        async for notification in connection.notifies():
            try:
                hub.dispatch_event(Event.model_validate_json(notification.payload))
            except ValidationError:
                # During a rolling deployment, a newer process can publish a new event type.
                logger.warning("Ignored an unknown payload on channel %s", EVENT_CHANNEL)
