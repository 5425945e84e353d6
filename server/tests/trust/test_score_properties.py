from collections import Counter
from datetime import UTC
from functools import partial

from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select

from teamwright.context import open_transaction
from teamwright.trust.ledger import revoke_points
from teamwright.trust.models import TrustEvent, TrustEventKind
from tests.support.collaborations import insert_collaboration
from tests.support.community import post_answer, post_thread, send_decision, send_report
from tests.support.database import execute_statement
from tests.support.profiles import award_events, fetch_trust, send_endorsement
from tests.support.workspaces import insert_workspace

# Each example creates its own members, so examples can share the database.
PROPERTY_SETTINGS = settings(
    max_examples=12,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
# The larger counts pass the task cap, the maximum score and the upvote cap.
LEDGER_STEPS = st.tuples(
    st.sampled_from(["award", "award", "undo"]),
    st.sampled_from(TrustEventKind),
    st.sampled_from([1, 2, 3, 11, 26, 51]),
    st.sampled_from([0, 1, 45, 89, 90, 400]),
)


async def assert_score_invariants(context, member):
    statement = select(TrustEvent).where(TrustEvent.member_id == member.id)
    events = (await execute_statement(context, statement)).scalars().all()
    task_points, upvote_points = Counter(), Counter()
    for event in events:
        if event.kind == "task_done":
            task_points[event.collaboration_id] += event.points
        elif event.kind == "upvote_received":
            upvote_points[event.created_at.astimezone(UTC).strftime("%Y-%m")] += event.points
    trust = await fetch_trust(member.client, member)

    assert trust["trustScore"] == max(0, min(1000, sum(event.points for event in events)))
    assert max(task_points.values(), default=0) <= 20
    assert max(upvote_points.values(), default=0) <= 50
    assert trust["history"][-1]["score"] == trust["trustScore"]


@seed(6)
@PROPERTY_SETTINGS
@given(steps=st.lists(LEDGER_STEPS, min_size=3, max_size=7))
@example(
    steps=[
        ("award", "upvote_received", 51, 45),
        ("undo", "upvote_received", 2, 0),
        ("award", "upvote_received", 3, 45),
        ("award", "task_done", 11, 1),
        ("award", "collab_completed", 26, 400),
        ("award", "report_upheld", 26, 0),
    ]
)
async def test_invariants_hold_after_any_awards_and_undos(context, create_member, steps):
    member = await create_member()
    collaboration = await insert_collaboration(context, member)
    source_ids = {kind: [] for kind in TrustEventKind}

    for operation, kind, count, days_ago in steps:
        if operation == "award":
            source_ids[kind] += await award_events(
                context, member, kind, count, days_ago=days_ago, collaboration_id=collaboration.id
            )
        else:
            async with open_transaction(context) as db:
                await revoke_points(db, TrustEventKind(kind), *source_ids[kind][:count])
        await assert_score_invariants(context, member)


ACTION_NAMES = [
    *("finish_task", "reopen_task", "reassign_task", "finish_11_tasks", "complete", "endorse"),
    *("upvote", "remove_upvote", "accept", "accept_other", "unaccept", "uphold_report"),
]


async def prepare_actions(workspace):
    """Return each of `ACTION_NAMES` as a request by the owner. The server may refuse it."""
    owner, member = workspace.owner, workspace.member
    task = await workspace.create_task(assignee=member)
    thread = await post_thread(owner)
    answer, other_answer = await post_answer(member, thread), await post_answer(owner, thread)
    answer_path = f"/answers/{answer['id']}"

    async def finish_11_tasks():
        for index in range(11):
            body = {"clientId": f"task-{index}", "title": "Done", "assigneeId": str(member.id)}
            response = await owner.client.post(
                f"{workspace.path}/tasks", json=body | {"state": "done"}
            )
        return response

    async def uphold_report():
        await send_report(owner, "answer", answer["id"])
        return await send_decision(owner, "uphold", "answer", answer["id"])

    return {
        "finish_task": partial(workspace.update_task, task, state="done"),
        "reopen_task": partial(workspace.update_task, task, state="todo"),
        "reassign_task": partial(workspace.update_task, task, assigneeId=str(owner.id)),
        "finish_11_tasks": finish_11_tasks,
        "complete": partial(owner.client.post, f"{workspace.path}/complete"),
        "endorse": partial(send_endorsement, owner, member, workspace),
        "upvote": partial(owner.client.put, f"{answer_path}/upvote"),
        "remove_upvote": partial(owner.client.delete, f"{answer_path}/upvote"),
        "accept": partial(owner.client.post, f"{answer_path}/accept"),
        "accept_other": partial(owner.client.post, f"/answers/{other_answer['id']}/accept"),
        "unaccept": partial(owner.client.delete, f"{answer_path}/accept"),
        "uphold_report": uphold_report,
    }


@seed(6)
@PROPERTY_SETTINGS
@given(names=st.lists(st.sampled_from(ACTION_NAMES), min_size=6, max_size=16))
async def test_invariants_hold_after_any_sequence_of_requests(context, create_member, names):
    owner, member = await create_member(is_moderator=True), await create_member()
    actions = await prepare_actions(await insert_workspace(context, owner, member))

    for name in names:
        response = await actions[name]()
        assert response.is_success or response.status_code in (404, 409), response.text

    await assert_score_invariants(context, member)
    await assert_score_invariants(context, owner)
