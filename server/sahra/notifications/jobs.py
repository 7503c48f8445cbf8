from datetime import timedelta

from sahra.core.jobs import Job
from sahra.notifications.digest import send_digests

JOBS = [Job(send_digests, interval=timedelta(seconds=10))]
