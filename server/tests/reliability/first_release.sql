-- Fictional rows at revision 0002: one job, declined by one supplier and carried to its statement by another.
-- Later migrations are tested against them, so they must not be adapted to a later schema.

INSERT INTO users (id, auth_uid, email, normalized_email, role, display_name, company, trade, phone, notifications_enabled, unavailable_until, created_at) VALUES
    ('0152a762-860c-4612-b4c7-66e2b7fa18f8', 'giulia.bianchi@example.com', 'giulia.bianchi@example.com', 'giulia.bianchi@example.com', 'admin', 'Giulia Bianchi', 'Studio Bianchi', NULL, NULL, true, NULL, '2027-01-04 08:00:00+00'),
    ('8eef9e12-2245-4817-b9bc-dc59628caed0', 'marco.ferri@example.com', 'marco.ferri@example.com', 'marco.ferri@example.com', 'supplier', 'Marco Ferri', 'Idraulica Ferri', 'Plumbing', '+39 333 555 0142', true, NULL, '2027-01-04 08:00:00+00'),
    ('48624c33-a15e-410e-94e6-87dbad387008', 'sara.gallo@example.com', 'sara.gallo@example.com', 'sara.gallo@example.com', 'supplier', 'Sara Gallo', 'Termoidraulica Gallo', 'Plumbing', NULL, true, NULL, '2027-01-04 08:00:00+00');

INSERT INTO buildings (id, admin_id, name, street, city, postcode, province, access_notes, qr_token, created_at, last_used_at) VALUES
    ('8e140d85-18d5-43eb-bb8f-23838f776012', '0152a762-860c-4612-b4c7-66e2b7fa18f8', 'Condominio Saffi', 'Corso della Repubblica 90', 'Forlì', '47121', 'FC', 'Cellar key is in box 4.', 'NzOguSTJMtRs0UsrNHZs9Q', '2027-01-04 08:00:00+00', '2027-01-04 08:02:00+00');

INSERT INTO files (key, owner_id, kind, file_name, mime, size_bytes, sha256, created_at) VALUES
    ('ce3476a7-5935-427f-b29c-b6f98132200d', '0152a762-860c-4612-b4c7-66e2b7fa18f8', 'duvri', 'DUVRI.pdf', 'application/pdf', 2761, 'b7800aa1166224f1512612784f7d020d133ab60548272d57dfc31630d7bfa90f', '2027-01-04 08:00:00+00'),
    ('6b0d8733-7017-4145-8466-be3ad5e00de8', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'photo', 'repair.jpg', 'image/jpeg', 38939, '7401d83f6586b9219df0960fbd76a318de698f04c3ef8d7aa5dc1fabd928b251', '2027-01-04 10:34:00+00');

INSERT INTO jobs (id, admin_id, supplier_id, building_id, number, attempt, previous_job_id, is_latest, work_type, damage_description, urgency, admin_notes, status, decline_reason, cancel_cause, cancel_reason, return_comment, report_revision, fallback_supplier_ids, offer_timeout_minutes, offer_expires_at, reminder_due_at, created_at, seen_at, unanswered_at, accepted_at, declined_at, arrival_at, closed_at, building_name, street, city, postcode, province, supplier_name, supplier_company, admin_name, admin_company) VALUES
    ('ef043a88-2b59-437b-9c7f-237b626e9123', '0152a762-860c-4612-b4c7-66e2b7fa18f8', '48624c33-a15e-410e-94e6-87dbad387008', '8e140d85-18d5-43eb-bb8f-23838f776012', 1, 1, NULL, false, 'Plumbing', 'Burst pipe in the cellar.', 'urgent', NULL, 'declined', 'Fully booked.', NULL, NULL, NULL, 0, '{8eef9e12-2245-4817-b9bc-dc59628caed0}', 10, NULL, '2027-01-04 08:10:00+00', '2027-01-04 08:00:00+00', '2027-01-04 08:02:00+00', NULL, NULL, '2027-01-04 08:02:00+00', NULL, '2027-01-04 08:02:00+00', 'Condominio Saffi', 'Corso della Repubblica 90', 'Forlì', '47121', 'FC', 'Sara Gallo', 'Termoidraulica Gallo', 'Giulia Bianchi', 'Studio Bianchi'),
    ('97f6c81a-f959-40d6-b199-c36ef43bb2c8', '0152a762-860c-4612-b4c7-66e2b7fa18f8', '8eef9e12-2245-4817-b9bc-dc59628caed0', '8e140d85-18d5-43eb-bb8f-23838f776012', 1, 2, 'ef043a88-2b59-437b-9c7f-237b626e9123', true, 'Plumbing', 'Burst pipe in the cellar.', 'urgent', NULL, 'submitted', NULL, NULL, NULL, NULL, 2, '{}', 10, NULL, '2027-01-04 08:12:00+00', '2027-01-04 08:02:00+00', '2027-01-04 08:04:00+00', NULL, '2027-01-04 08:04:00+00', NULL, '2027-01-04 08:34:00+00', NULL, 'Condominio Saffi', 'Corso della Repubblica 90', 'Forlì', '47121', 'FC', 'Marco Ferri', 'Idraulica Ferri', 'Giulia Bianchi', 'Studio Bianchi');

INSERT INTO updates (id, job_id, author_id, status, note, created_at, deleted_at) VALUES
    ('3ff9d22d-a6af-484b-bfc8-12e80e60b1a3', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'done', 'New joint fitted.', '2027-01-04 10:34:00+00', NULL);

INSERT INTO attachments (id, file_key, job_id, update_id) VALUES
    (1, '6b0d8733-7017-4145-8466-be3ad5e00de8', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', '3ff9d22d-a6af-484b-bfc8-12e80e60b1a3');

INSERT INTO duvri_versions (id, building_id, file_key, file_name, size_bytes, sha256, uploaded_at, current) VALUES
    ('adea085f-b869-48fc-ae3d-51af5464e9b6', '8e140d85-18d5-43eb-bb8f-23838f776012', 'ce3476a7-5935-427f-b29c-b6f98132200d', 'DUVRI.pdf', 2761, 'b7800aa1166224f1512612784f7d020d133ab60548272d57dfc31630d7bfa90f', '2027-01-04 08:00:00+00', true);

INSERT INTO duvri_acknowledgements (id, job_id, duvri_version_id, supplier_id, ack_at) VALUES
    ('690dc5c1-1e31-4dca-9316-eaa354ca8384', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'adea085f-b869-48fc-ae3d-51af5464e9b6', '8eef9e12-2245-4817-b9bc-dc59628caed0', '2027-01-04 08:04:00+00');

INSERT INTO invitations (id, admin_id, created_at) VALUES
    (1, '0152a762-860c-4612-b4c7-66e2b7fa18f8', '2027-01-04 08:00:00+00'),
    (2, '0152a762-860c-4612-b4c7-66e2b7fa18f8', '2027-01-04 08:00:00+00'),
    (3, '0152a762-860c-4612-b4c7-66e2b7fa18f8', '2027-01-04 08:00:00+00');

INSERT INTO job_events (id, job_id, kind, created_at) VALUES
    (1, 'ef043a88-2b59-437b-9c7f-237b626e9123', 'offered', '2027-01-04 08:00:00+00'),
    (2, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'offered', '2027-01-04 08:02:00+00'),
    (3, 'ef043a88-2b59-437b-9c7f-237b626e9123', 'declined', '2027-01-04 08:02:00+00'),
    (4, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'accepted', '2027-01-04 08:04:00+00'),
    (5, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'duvri_acknowledged', '2027-01-04 08:04:00+00'),
    (6, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'checked_in', '2027-01-04 08:04:00+00'),
    (7, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'checked_out', '2027-01-04 10:34:00+00'),
    (8, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'update_posted', '2027-01-04 10:34:00+00'),
    (9, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'statement_submitted', '2027-01-04 10:34:00+00');

INSERT INTO links (id, admin_id, supplier_id, email, normalized_email, trade, phone, created_at) VALUES
    ('f05797f2-4935-4f5d-b15b-0906369b5e63', '0152a762-860c-4612-b4c7-66e2b7fa18f8', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'marco.ferri@example.com', 'marco.ferri@example.com', 'Plumbing', NULL, '2027-01-04 08:00:00+00'),
    ('ec5e0777-bc4e-4554-935b-63503a3ca5af', '0152a762-860c-4612-b4c7-66e2b7fa18f8', '48624c33-a15e-410e-94e6-87dbad387008', 'sara.gallo@example.com', 'sara.gallo@example.com', 'Plumbing', NULL, '2027-01-04 08:00:00+00'),
    ('25111ce9-bcba-487d-8c78-df9110963c87', '0152a762-860c-4612-b4c7-66e2b7fa18f8', NULL, 'invited@example.com', 'invited@example.com', 'Lift', NULL, '2027-01-04 08:00:00+00');

INSERT INTO outbox (id, message_id, channel, user_id, email, job_id, title, body, attempt_count, next_attempt_at) VALUES
    (11, '81ff1f59-b458-4a85-a06e-29dda9ff309b', 'mail', '8eef9e12-2245-4817-b9bc-dc59628caed0', NULL, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'You accepted job 1 at Condominio Saffi', 'The job is yours.

Job 1 for Studio Bianchi
Type of work: Plumbing
Damage: Burst pipe in the cellar.
Address: Condominio Saffi, Corso della Repubblica 90, 47121 Forlì (FC)', 0, '2027-01-04 08:04:00+00'),
    (15, '5f2c2b7f-d4db-4ef4-910b-4e72882d81f9', 'push', '0152a762-860c-4612-b4c7-66e2b7fa18f8', NULL, '97f6c81a-f959-40d6-b199-c36ef43bb2c8', 'Idraulica Ferri sent the final statement', 'Job 1, Condominio Saffi: €137.50.', 0, '2027-01-04 10:34:00+00');

INSERT INTO report_lines (id, job_id, supplier_id, kind, date, hours, description, quantity, unit, unit_price_cents, total_cents, created_at, updated_at, deleted_at) VALUES
    ('27f65a35-b1cc-4f5d-a210-4da5a4db2982', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'labour', '2027-01-04', 2.50, NULL, NULL, NULL, NULL, NULL, '2027-01-04 10:34:00+00', '2027-01-04 10:34:00+00', NULL),
    ('f7c77005-91bc-4e85-a600-9cdc75d0be88', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'material', '2027-01-04', NULL, 'Copper elbow 22 mm', 3.000, 'pcs', 1250, 3750, '2027-01-04 10:34:00+00', '2027-01-04 10:34:00+00', NULL);

INSERT INTO report_line_writes (line_id, id) VALUES
    ('27f65a35-b1cc-4f5d-a210-4da5a4db2982', '104f2166-4225-4a63-96cb-6a6620ee3785');

INSERT INTO visits (id, job_id, supplier_id, building_id, check_in_at, check_out_at, auto_closed, closed_by_cancellation, duvri_on_file, reminded_at) VALUES
    ('f5fe7674-2be3-404d-9577-e5dfc5aac487', '97f6c81a-f959-40d6-b199-c36ef43bb2c8', '8eef9e12-2245-4817-b9bc-dc59628caed0', '8e140d85-18d5-43eb-bb8f-23838f776012', '2027-01-04 08:04:00+00', '2027-01-04 10:34:00+00', false, false, true, NULL);

INSERT INTO scans (supplier_id, id, visit_id, outcome, scanned_at) VALUES
    ('8eef9e12-2245-4817-b9bc-dc59628caed0', '40c5a02c-61f3-4ffa-ac58-304063ef555a', 'f5fe7674-2be3-404d-9577-e5dfc5aac487', 'checked_in', '2027-01-04 08:04:00+00'),
    ('8eef9e12-2245-4817-b9bc-dc59628caed0', 'af4ce710-0492-47c7-98ca-e9e61f295ff6', 'f5fe7674-2be3-404d-9577-e5dfc5aac487', 'checked_out', '2027-01-04 10:34:00+00');

INSERT INTO sessions (id, user_id, push_token, expires_at) VALUES
    ('05c8a2d1-541a-43d3-b39f-c0d8fcbcccbd', '0152a762-860c-4612-b4c7-66e2b7fa18f8', NULL, '2027-02-03 08:00:00+00'),
    ('f2b60caf-4844-4bdf-9b9c-6a6b450474d9', '8eef9e12-2245-4817-b9bc-dc59628caed0', 'device', '2027-02-03 08:00:00+00'),
    ('a6276435-1bed-489a-94e6-198853ac0dbf', '48624c33-a15e-410e-94e6-87dbad387008', NULL, '2027-02-03 08:00:00+00');

INSERT INTO statements (job_id, revision, supplier_id, report_revision, lines, labour_hours, labour_rate_cents, labour_cents, materials_cents, extra_lines, total_cents, notes, state, return_comment, submitted_at, decided_at) VALUES
    ('97f6c81a-f959-40d6-b199-c36ef43bb2c8', 1, '8eef9e12-2245-4817-b9bc-dc59628caed0', 2, '[{"id": "27f65a35-b1cc-4f5d-a210-4da5a4db2982", "date": "2027-01-04", "kind": "labour", "unit": null, "hours": 2.5, "job_id": "97f6c81a-f959-40d6-b199-c36ef43bb2c8", "quantity": null, "created_at": "2027-01-04T10:34:00Z", "deleted_at": null, "updated_at": "2027-01-04T10:34:00Z", "description": null, "total_cents": null, "unit_price_cents": null}, {"id": "f7c77005-91bc-4e85-a600-9cdc75d0be88", "date": "2027-01-04", "kind": "material", "unit": "pcs", "hours": null, "job_id": "97f6c81a-f959-40d6-b199-c36ef43bb2c8", "quantity": 3.0, "created_at": "2027-01-04T10:34:00Z", "deleted_at": null, "updated_at": "2027-01-04T10:34:00Z", "description": "Copper elbow 22 mm", "total_cents": 3750, "unit_price_cents": 1250}]', 2.50, 4000, 10000, 3750, '[]', 13750, NULL, 'submitted', NULL, '2027-01-04 10:34:00+00', NULL);

SELECT pg_catalog.setval('attachments_id_seq', 1, true);

SELECT pg_catalog.setval('invitations_id_seq', 3, true);

SELECT pg_catalog.setval('job_events_id_seq', 9, true);

SELECT pg_catalog.setval('outbox_id_seq', 15, true);
