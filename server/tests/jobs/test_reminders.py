async def test_urgent_offer_is_not_reported_before_10_minutes(admin, offered_job, sweep_after):
    await sweep_after(minutes=9, seconds=59)

    assert (await admin.get_job(offered_job))["unansweredAt"] is None


async def test_urgent_offer_reminds_the_supplier_after_10_minutes(supplier, offered_job, sweep_after, inbox):
    await sweep_after(minutes=10)

    assert [push.title for push in await inbox.read_pushes(supplier)] == ["Reminder: Plumbing at Condominio Aurora"]


async def test_urgent_offer_tells_the_administrator_after_10_minutes(admin, offered_job, sweep_after, inbox):
    await sweep_after(minutes=10)

    assert [mail["Subject"] for mail in await inbox.read_mail(admin.email)] == [
        "No reply from Idraulica Ferri on job 1"
    ]


async def test_unanswered_offer_needs_attention(admin, offered_job, sweep_after):
    await sweep_after(minutes=10)

    assert [job["id"] for job in (await admin.get("/jobs", group="needs_attention"))["items"]] == [offered_job["id"]]


async def test_reminder_is_sent_once(supplier, offered_job, sweep_after, inbox):
    await sweep_after(minutes=10)

    await sweep_after(minutes=10)

    assert await inbox.read_pushes(supplier) == []


async def test_normal_offer_gets_no_reminder(admin, building, supplier, sweep_after, inbox):
    await admin.create_job(building, supplier, urgency="normal")

    await sweep_after(hours=1)

    assert await inbox.read_pushes(supplier) == []


async def test_accepted_offer_gets_no_reminder(supplier, active_job, sweep_after, inbox):
    await sweep_after(minutes=10)

    assert await inbox.read_pushes(supplier) == []
