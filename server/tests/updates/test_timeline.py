from dev.sample_files import draw_pipe_photo


async def test_pages_list_every_update_once_and_newest_first(admin, supplier, active_job, clock):
    for number in range(5):
        clock.advance_time(seconds=1)
        await supplier.post_action(active_job, "updates", status="in_progress", note=str(number))
    path = f"/jobs/{active_job['id']}/updates"

    first_page = await admin.get(path, limit=3)
    last_page = await admin.get(path, limit=3, cursor=first_page["nextCursor"])

    assert [update["note"] for update in first_page["items"] + last_page["items"]] == ["4", "3", "2", "1", "0"]
    assert last_page["nextCursor"] is None


async def test_the_timeline_stays_readable_after_the_job_ends(admin, supplier, active_job):
    update = await supplier.post_action(active_job, "updates", status="done")
    await admin.post_action(active_job, "cancel")

    assert (await supplier.get(f"/jobs/{active_job['id']}/updates"))["items"] == [update]


async def test_other_users_cannot_read_the_timeline(create_admin, create_linked_supplier, active_job):
    for user in (await create_admin(), await create_linked_supplier()):
        assert (await user.request("GET", f"/jobs/{active_job['id']}/updates")).status_code == 404


async def test_a_page_of_300_updates_with_photos_takes_as_many_statements_as_one_update(
    admin, supplier, active_job, sql_statements
):
    photo = draw_pipe_photo(is_leaking=True, size=(64, 48))
    file_keys = [await supplier.upload_file("photo", photo) for _ in range(2)]

    async def read_page(**query):
        sql_statements.clear()
        return await admin.get(f"/jobs/{active_job['id']}/updates", limit=100, **query), len(sql_statements)

    await supplier.post_action(active_job, "updates", status="started", fileKeys=file_keys)
    _, expected_count = await read_page()
    for _ in range(299):
        await supplier.post_action(active_job, "updates", status="in_progress", fileKeys=file_keys)

    query = {}
    for _ in range(3):
        page, statement_count = await read_page(**query)
        assert [len(update["attachments"]) for update in page["items"]] == [2] * 100
        assert statement_count == expected_count
        query = {"cursor": page["nextCursor"]}
    assert page["nextCursor"] is None
