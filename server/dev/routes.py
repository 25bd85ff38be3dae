from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Body

from dev.stand_ins import DirectoryMailSender, OffsetClock


def create_dev_router(clock: OffsetClock, mail_sender: DirectoryMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/clock")
    async def advance_clock(seconds: Annotated[float, Body(embed=True)]) -> dict[str, datetime]:
        clock.advance_time(timedelta(seconds=seconds))
        return {"now": clock.get_time()}

    @router.get("/mail")
    def list_mail(to: str) -> list[dict[str, str]]:
        return [
            {"subject": message["Subject"], "text": body.get_content()}
            for message in mail_sender.read_messages()
            if message["To"] == to and (body := message.get_body(("plain",)))
        ]

    return router
