"""Password hashing: the typed boundary around passlib."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

crypt_context = CryptContext(schemes=["argon2"])
# Argon2 would stall the event loop, and each hash takes 64 MB.
hash_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return str(await loop.run_in_executor(hash_executor, crypt_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy hash, which takes the same time."""
    loop = asyncio.get_running_loop()
    verification = loop.run_in_executor(
        hash_executor, crypt_context.verify, password, password_hash
    )
    return bool(await verification)
