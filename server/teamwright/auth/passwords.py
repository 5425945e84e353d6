"""Argon2id hashing, on a thread so that the event loop keeps serving requests."""

import asyncio

from passlib.context import CryptContext

password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails after the same delay as a wrong password."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
