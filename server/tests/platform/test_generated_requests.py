"""Sends generated requests to every route of the OpenAPI file, on the demo data."""

import asyncio
import json
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.strategies import one_of
from sqlalchemy import select, update

from dev.demo.loader import load_demo_data
from teamwright.applications.models import Application
from teamwright.collaborations.models import Collaboration, Membership, Milestone, Role
from teamwright.community.models import Answer, Thread
from teamwright.context import open_transaction
from teamwright.members.models import Member
from teamwright.members.sessions import create_session
from teamwright.workspace.models import Message, Task
from tests.support.sockets import serve_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CASES_PER_OPERATION = 20
# These end the collaboration or the account, so they run after the routes that need them.
FINAL_OPERATIONS = [
    "POST /collaborations/{collaboration_id}/complete",
    "POST /collaborations/{collaboration_id}/cancel",
    "DELETE /members/me",
]


def list_operations():
    schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text()))
    operations = [result.ok() for result in schema.get_all_operations()]
    final_ranks = {label: rank for rank, label in enumerate(FINAL_OPERATIONS, start=1)}
    return sorted(
        operations,
        key=lambda operation: (final_ranks.get(operation.label, 0), operation.method == "delete"),
    )


def generate_cases(operation, path_ids):
    """Return requests that satisfy the schema and requests that violate it."""
    strategies = [
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    ]
    cases = []

    @seed(1)
    @settings(
        max_examples=CASES_PER_OPERATION,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
        database=None,
        deadline=None,
    )
    @given(one_of(strategies))
    def collect_case(case):
        # A random id stops at "not found", before the input reaches a service.
        for name in case.path_parameters.keys() & path_ids.keys():
            case.path_parameters[name] = path_ids[name]
        cases.append(case)

    collect_case()
    return cases


async def find_path_ids(db, owner):
    collaboration_id = await db.scalar(
        select(Collaboration.id).filter_by(owner_id=owner.id, status="in_progress")
    )
    statements = {
        "role_id": select(Role.id).filter_by(collaboration_id=collaboration_id),
        "member_id": select(Membership.member_id).filter_by(collaboration_id=collaboration_id),
        "task_id": select(Task.id).filter_by(collaboration_id=collaboration_id),
        "milestone_id": select(Milestone.id).filter_by(collaboration_id=collaboration_id),
        "message_id": select(Message.id).filter_by(author_id=owner.id),
        "thread_id": select(Thread.id).filter_by(author_id=owner.id),
        "answer_id": select(Answer.id).filter_by(author_id=owner.id),
        "application_id": select(Application.id)
        .join(Collaboration)
        .where(Collaboration.owner_id == owner.id, Application.status == "pending"),
    }
    ids = {name: await db.scalar(statement) for name, statement in statements.items()}
    return {
        name: str(value) for name, value in {**ids, "collaboration_id": collaboration_id}.items()
    }


def send_cases(operation, path_ids, url, token):
    """Return a description of each generated request that got a 5xx response."""
    headers = {"Authorization": f"Bearer {token}"}
    return [
        f"{operation.label} query={case.query!r} body={case.body!r}"
        for case in generate_cases(operation, path_ids)
        if case.call(base_url=url, headers=headers).status_code >= 500
    ]


async def test_no_generated_request_causes_a_server_error(app, context):
    await load_demo_data(context)
    async with open_transaction(context) as db:
        member = await db.scalar(
            update(Member)
            .filter_by(email="maya@example.com")
            .values(is_moderator=True)
            .returning(Member)
        )
        path_ids = await find_path_ids(db, member)

    failures = []
    async with serve_app(app) as url:
        for operation in list_operations():
            # Some routes revoke the session.
            async with open_transaction(context) as db:
                token = await create_session(db, member, is_email_verified=True)
            failures += await asyncio.to_thread(send_cases, operation, path_ids, url, token)

    assert failures == []
