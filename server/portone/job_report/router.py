from fastapi import APIRouter

router = APIRouter(tags=["job report"])
