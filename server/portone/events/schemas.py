from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from portone.core.schemas import ApiModel


class Topic(StrEnum):
    """What a client must refetch. The topics of one job come with its ID."""

    JOBS = "jobs"
    JOB = "job"
    VISITS = "visits"
    ATTENDANCE = "attendance"
    UPDATES = "updates"
    REPORT = "report"
    STATEMENT = "statement"
    BUILDINGS = "buildings"
    SUPPLIERS = "suppliers"


class ReadyEvent(ApiModel):
    """Sent after authentication, and again whenever events may have been missed."""

    type: Literal["ready"] = "ready"


class PingEvent(ApiModel):
    type: Literal["ping"] = "ping"


class ChangeEvent(ApiModel):
    """With the topic `job` and no `jobId`, any job may have changed."""

    type: Literal["change"] = "change"
    topics: list[Topic]
    job_id: UUID | None


class PushEvent(ApiModel):
    type: Literal["push"] = "push"
    id: UUID
    title: str
    body: str
    job_id: UUID | None


class LiveEvent(RootModel[Annotated[ReadyEvent | PingEvent | ChangeEvent | PushEvent, Field(discriminator="type")]]):
    """A message that the server sends on the /events WebSocket."""


class AuthenticationMessage(BaseModel):
    token: str


class AcknowledgementMessage(BaseModel):
    """The client has received the push message `id`."""

    type: Literal["ack"]
    id: UUID


class PendingPushSignal(BaseModel):
    """Tells a socket's handler to send its session's pending push messages. It is not forwarded to the client."""

    type: Literal["pending_push"] = "pending_push"


class Envelope(BaseModel):
    """A NOTIFY payload: `message` goes to the sockets of each user or session in `recipient_ids`; null closes them."""

    recipient_ids: list[UUID]
    message: str | None
