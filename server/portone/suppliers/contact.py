from sqlalchemy import case, exists, func
from sqlalchemy.orm import aliased

from portone.accounts.models import UserModel
from portone.jobs.models import JobModel
from portone.suppliers.models import LinkModel

AcceptedJob = aliased(JobModel, name="accepted_job")

HAS_ACCEPTED_JOB = (
    exists()
    .where(AcceptedJob.supplier_id == LinkModel.supplier_id, AcceptedJob.admin_id == LinkModel.admin_id)
    .where(AcceptedJob.accepted_at.is_not(None))
    .correlate(LinkModel)
)

# Anyone can link an address, so the profile's number is disclosed only after the supplier has accepted a job.
VISIBLE_PHONE = func.coalesce(LinkModel.phone, case((HAS_ACCEPTED_JOB, UserModel.phone)))
