from datetime import timedelta

from sahra.core.jobs import Job
from sahra.workflows.delete_account import purge_deleted_accounts

JOBS = [Job(purge_deleted_accounts, interval=timedelta(hours=1))]
