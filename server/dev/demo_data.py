"""Seeds a week of fictional work through the API, so that the data obeys every rule."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete, select

from dev.api_user import ApiUser, Json, register_user
from dev.environment import create_services, create_settings
from dev.sample_files import draw_pipe_photo, render_duvri
from dev.stand_ins import DEMO_ADMIN_EMAIL, ManualClock
from portone.accounts.models import UserModel
from portone.app import create_app
from portone.core.clock import ROME
from portone.core.runtime import Runtime
from portone.notifications.models import OutboxModel

BUILDINGS = {
    "aurora": (
        "Condominio Aurora",
        "Via Solferino 18",
        "Milano",
        "20121",
        "MI",
        "Ring the porter. Cellar key is in box 4.",
    ),
    "tigli": ("Residenza dei Tigli", "Viale Cesare Battisti 42", "Monza", "20900", "MB", "Machine room code 4471."),
    "verdi": ("Palazzo Verdi", "Corso Magenta 63", "Milano", "20123", "MI", None),
    "navigli": (
        "Casa Navigli",
        "Ripa di Porta Ticinese 27",
        "Milano",
        "20143",
        "MI",
        "The boiler room is in the courtyard.",
    ),
    "saffi": ("Condominio Saffi", "Corso della Repubblica 90", "Forlì", "47121", "FC", None),
}
SUPPLIERS = {
    "ferri": ("Marco Ferri", "Idraulica Ferri", "Plumbing", "+39 333 555 0142"),
    "gallo": ("Sara Gallo", "Termoidraulica Gallo", "Plumbing", "+39 347 555 0178"),
    "conti": ("Luca Conti", "Ascensori Conti", "Lift", "+39 335 555 0119"),
    "russo": ("Elena Russo", "Elettro Russo", "Electrical", "+39 340 555 0163"),
}


@dataclass
class Studio:
    """The demo administrator with her buildings and suppliers."""

    admin: ApiUser
    buildings: dict[str, Json]
    suppliers: dict[str, ApiUser]
    clock: ManualClock
    end_time: datetime

    def set_time_before_end(self, **duration: float) -> None:
        self.clock.set_time(self.end_time - timedelta(**duration))

    def set_morning(self, days_before_end: int) -> None:
        day = self.end_time.astimezone(ROME) - timedelta(days=days_before_end)
        self.clock.set_time(day.replace(hour=8, minute=40))

    async def offer_job(self, building: str, supplier: str, work_type: str, damage: str, **fields: object) -> Json:
        return await self.admin.create_job(
            self.buildings[building], self.suppliers[supplier], workType=work_type, damageDescription=damage, **fields
        )

    async def start_work(self, job: Json, building: str, supplier: str, reply_minutes: int) -> None:
        user = self.suppliers[supplier]
        self.clock.advance_time(minutes=1)
        await user.post_action(job, "seen")
        self.clock.advance_time(minutes=reply_minutes - 1)
        duvri = (await user.post_action(job, "accept", arrivalMinutes=30))["duvri"]
        self.clock.advance_time(minutes=4)
        if duvri:
            await user.post_action(job, "duvri-acknowledgements", duvriVersionId=duvri["id"])
        self.clock.advance_time(minutes=22)
        await user.scan_code(job, self.buildings[building])

    async def leave_site(self, job: Json, building: str, supplier: str, hours: float) -> None:
        self.clock.advance_time(hours=hours, minutes=-4)
        await self.suppliers[supplier].scan_code(job, self.buildings[building])
        await self.suppliers[supplier].add_report_line(job, kind="labour", date=self.get_date(), hours=hours)

    async def add_material(self, job: Json, supplier: str, description: str, quantity: int, cents: int) -> None:
        material = {"description": description, "quantity": quantity, "unit": "pcs", "unitPriceCents": cents}
        await self.suppliers[supplier].add_report_line(job, kind="material", date=self.get_date(), **material)

    def get_date(self) -> str:
        return self.clock.get_time().astimezone(ROME).date().isoformat()


async def seed_demo_data(database_url: str, data_directory: Path) -> None:
    """Seed the database unless it has a user."""
    end_time = datetime.now(UTC)
    clock = ManualClock(end_time - timedelta(days=8))
    app = create_app(
        create_settings(database_url, data_directory), create_services(database_url, data_directory, clock)
    )
    runtime: Runtime = app.state.runtime
    async with runtime.begin_transaction() as transaction:
        is_empty = not await transaction.has_rows(select(UserModel.id).limit(1))
    if is_empty:
        async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
            studio = await create_studio(client, clock, end_time)
            await add_finished_jobs(studio)
            await add_open_jobs(studio)
        async with runtime.begin_transaction() as transaction:
            await transaction.execute(delete(OutboxModel))
    await runtime.engine.dispose()


async def create_studio(client: AsyncClient, clock: ManualClock, end_time: datetime) -> Studio:
    admin = await register_user(
        client,
        DEMO_ADMIN_EMAIL,
        role="admin",
        displayName="Giulia Bianchi",
        company="Studio Bianchi",
        phone="+39 02 5550 0100",
    )
    studio = Studio(admin, {}, {}, clock, end_time)
    for key, values in BUILDINGS.items():
        fields = dict(zip(("name", "street", "city", "postcode", "province", "accessNotes"), values, strict=True))
        building = studio.buildings[key] = await admin.create_building(**fields)
        if key != "saffi":
            await admin.add_duvri(building, render_duvri(building["name"]), f"DUVRI {building['name']}.pdf")
    for key, (name, company, trade, phone) in SUPPLIERS.items():
        email = f"{name.lower().replace(' ', '.')}@example.com"
        studio.suppliers[key] = await register_user(
            client, email, role="supplier", displayName=name, company=company, trade=trade, phone=phone
        )
        await admin.link_supplier(studio.suppliers[key], trade)
    await admin.post("/suppliers", email="fabbro.moretti@example.com", trade="Locksmith", phone="+39 328 555 0134")
    return studio


async def add_finished_jobs(studio: Studio) -> None:
    ferri = studio.suppliers["ferri"]
    studio.set_morning(days_before_end=6)
    job = await studio.offer_job(
        "aurora", "ferri", "Plumbing", "The riser on staircase B is dripping on the second floor."
    )
    await studio.start_work(job, "aurora", "ferri", reply_minutes=3)
    await studio.leave_site(job, "aurora", "ferri", hours=2.5)
    photo = await ferri.upload_file("photo", draw_pipe_photo(is_leaking=False), "repair.jpg")
    await ferri.post_action(job, "updates", status="done", note="New joint fitted. No more drips.", fileKeys=[photo])
    await studio.add_material(job, "ferri", "Copper elbow 22 mm", 3, 1250)
    statement = await ferri.submit_statement(job, notes="Replaced the split section and tested it under pressure.")
    studio.clock.advance_time(hours=5)
    await studio.admin.post_action(job, "statement/approve", revision=statement["revision"])

    studio.set_morning(days_before_end=5)
    job = await studio.offer_job("saffi", "gallo", "Plumbing", "The courtyard drain is blocked.", urgency="normal")
    await studio.start_work(job, "saffi", "gallo", reply_minutes=11)
    await studio.leave_site(job, "saffi", "gallo", hours=1.5)
    statement = await studio.suppliers["gallo"].submit_statement(job, 4500)
    await studio.admin.post_action(job, "statement/approve", revision=statement["revision"])


async def add_open_jobs(studio: Studio) -> None:
    studio.set_morning(days_before_end=3)
    job = await studio.offer_job("verdi", "russo", "Electrical", "The stair lights trip the breaker.", urgency="normal")
    await studio.start_work(job, "verdi", "russo", reply_minutes=6)
    await studio.leave_site(job, "verdi", "russo", hours=3)
    await studio.add_material(job, "russo", "LED ceiling light 18 W", 4, 2890)
    await studio.suppliers["russo"].submit_statement(
        job, 4200, extraLines=[{"description": "Call-out", "amountCents": 3000}]
    )

    studio.set_morning(days_before_end=1)
    job = await studio.offer_job(
        "navigli", "ferri", "Heating", "The top floor's radiators stay cold.", urgency="normal"
    )
    await studio.start_work(job, "navigli", "ferri", reply_minutes=3)
    await studio.leave_site(job, "navigli", "ferri", hours=1.75)
    note = "The circulation pump has seized. A new one arrives tomorrow."
    await studio.suppliers["ferri"].post_action(job, "updates", status="waiting_parts", note=note)

    studio.set_time_before_end(minutes=95)
    job = await studio.offer_job(
        "tigli", "conti", "Lift", "The lift is stuck on the third floor, empty.", urgency="normal"
    )
    await studio.start_work(job, "tigli", "conti", reply_minutes=4)
    studio.clock.advance_time(minutes=20)
    await studio.suppliers["conti"].post_action(job, "updates", status="in_progress", note="The door contact is worn.")

    studio.set_time_before_end(minutes=1)
    photo = await studio.admin.upload_file("photo", draw_pipe_photo(is_leaking=True), "leak.jpg")
    damage = "Burst pipe in the cellar. Water is reaching the lift pit."
    await studio.offer_job(
        "aurora", "ferri", "Plumbing", damage, adminNotes="The porter has closed the main valve.", fileKeys=[photo]
    )
