from typing import Annotated
from uuid import UUID

from fastapi import Path

BuildingId = Annotated[UUID, Path(alias="buildingId")]
FileKey = Annotated[UUID, Path(alias="fileKey")]
JobId = Annotated[UUID, Path(alias="jobId")]
LineId = Annotated[UUID, Path(alias="lineId")]
LinkId = Annotated[UUID, Path(alias="linkId")]
UpdateId = Annotated[UUID, Path(alias="updateId")]
