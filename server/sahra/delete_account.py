"""`python -m sahra.delete_account EMAIL`: carries out a deletion request that arrived by email."""

import argparse
import asyncio

from sahra.accounts.schemas import normalize_email
from sahra.main import app
from sahra.workflows.delete_account import delete_account_by_email


async def run_deletion(email: str) -> bool:
    context = app.state.context
    try:
        return await delete_account_by_email(context, email)
    finally:
        await context.engine.dispose()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m sahra.delete_account")
    parser.add_argument("email", type=normalize_email, help="the account's sign-in address")
    email = parser.parse_args().email
    if not asyncio.run(run_deletion(email)):
        parser.exit(1, f"No account has email={email}\n")
    print(f"Deleted the account with email={email}")
