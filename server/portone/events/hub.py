from asyncio import Queue
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from portone.events.schemas import Envelope, ReadyEvent

READY_MESSAGE = ReadyEvent().model_dump_json()
MAX_QUEUED_MESSAGES = 200

# A null message means that the socket's session has ended.
MessageQueue = Queue[str | None]


class EventHub:
    """Routes envelopes to the sockets of this process."""

    def __init__(self) -> None:
        self._queues_by_recipient: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)
        self.is_listening = False

    @contextmanager
    def subscribe(self, queue: MessageQueue, recipient_id: UUID) -> Iterator[None]:
        self._queues_by_recipient[recipient_id].add(queue)
        try:
            yield
        finally:
            self._queues_by_recipient[recipient_id].discard(queue)
            if not self._queues_by_recipient[recipient_id]:
                del self._queues_by_recipient[recipient_id]

    def dispatch_envelope(self, payload: str) -> None:
        envelope = Envelope.model_validate_json(payload)
        for recipient_id in envelope.recipient_ids:
            for queue in self._queues_by_recipient.get(recipient_id, ()):
                enqueue_message(queue, envelope.message)

    def request_refetch(self) -> None:
        for queue in set().union(*self._queues_by_recipient.values()):
            enqueue_message(queue, READY_MESSAGE)


def enqueue_message(queue: MessageQueue, message: str | None) -> None:
    """Queue `message`. The backlog of a client that does not read is replaced by one request to refetch."""
    if queue.qsize() >= MAX_QUEUED_MESSAGES:
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(READY_MESSAGE)
    queue.put_nowait(message)
