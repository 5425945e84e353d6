"""After any sequence of requests, paging equals a brute-force ranking of the source tables."""

from dataclasses import dataclass
from random import Random

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.database import delete_all_rows
from teamwright.applications.models import Application
from teamwright.collaborations.models import (
    Collaboration,
    CollaborationModel,
    CollaborationType,
    Role,
)
from teamwright.context import open_transaction
from teamwright.members.models import Member
from tests.support.discover import list_all_items
from tests.support.drafts import create_draft

SKILLS = ["Figma", "Python", "C", "C++", "Sales"]
TOPICS = ["Health", "Climate", "Music"]
CITIES = ["Malmö", "Oslo"]
PLANS = ["pro", "creators", "creators", "creators"]
STEP_COUNT = 30


def draw_subset(generator, items, min_count=0):
    return generator.sample(items, generator.randint(min_count, len(items) - 1))


def draw_profile(generator):
    return {
        "skills": draw_subset(generator, SKILLS, min_count=1),
        "interests": draw_subset(generator, TOPICS),
        "goals": draw_subset(generator, ["earn_income", "do_research", "give_back"]),
        "city": generator.choice([*CITIES, None]),
    }


def draw_terms(generator):
    return {
        "type": generator.choice(list(CollaborationType)),
        "model": generator.choice(list(CollaborationModel)),
        "topics": draw_subset(generator, TOPICS),
        "remote": generator.random() < 0.5,
        "city": generator.choice(CITIES),
    }


def draw_role(generator):
    seats = generator.choice([1, 1, 2])
    return {"name": "Helper", "skills": draw_subset(generator, SKILLS), "seats": seats}


async def send_request(member, method, path, body=None):
    """Return the response body, or None when a rule of the product refuses the request."""
    response = await member.client.request(method, path, json=body)
    assert response.status_code < 500
    return response.json() if response.is_success and response.content else None


@dataclass
class Simulation:
    generator: Random
    members: list
    # Each item is `(owner, detail)`.
    published: list
    # Each item is `(member, collaboration_id)`.
    memberships: list

    async def publish_collaboration(self):
        owner = self.generator.choice(self.members)
        roles = [draw_role(self.generator) for _ in range(self.generator.randint(1, 3))]
        draft = await create_draft(owner, roles=roles, **draw_terms(self.generator))
        if detail := await send_request(owner, "POST", f"/collaborations/{draft['id']}/publish"):
            self.published.append((owner, detail))

    async def edit_collaboration(self):
        owner, detail = self.generator.choice(self.published)
        kept_roles = draw_subset(self.generator, detail["roles"]) or detail["roles"]
        roles = [draw_role(self.generator) | {"id": role["id"]} for role in kept_roles]
        body = draw_terms(self.generator) | {"roles": [*roles, draw_role(self.generator)]}
        path = f"/collaborations/{detail['id']}"
        detail.update(await send_request(owner, "PATCH", path, body) or {})

    async def accept_applicant(self):
        owner, detail = self.generator.choice(self.published)
        member = self.generator.choice([other for other in self.members if other is not owner])
        path = f"/roles/{self.generator.choice(detail['roles'])['id']}/applications"
        if application := await send_request(member, "POST", path, {"pitch": "I can help."}):
            await send_request(owner, "POST", f"/applications/{application['id']}/accept")
            self.memberships.append((member, detail["id"]))

    async def leave_collaboration(self):
        if self.memberships:
            member, collaboration_id = self.generator.choice(self.memberships)
            await send_request(member, "POST", f"/collaborations/{collaboration_id}/leave")

    async def close_collaboration(self):
        owner, detail = self.generator.choice(self.published)
        action = self.generator.choice(["start", "cancel"])
        await send_request(owner, "POST", f"/collaborations/{detail['id']}/{action}")

    async def edit_profile(self):
        member = self.generator.choice(self.members)
        await send_request(member, "PATCH", "/members/me", draw_profile(self.generator))

    async def run_steps(self):
        weights_by_step = {
            self.publish_collaboration: 3,
            self.edit_collaboration: 2,
            self.accept_applicant: 4,
            self.leave_collaboration: 2,
            self.close_collaboration: 1,
            self.edit_profile: 1,
        }
        await self.publish_collaboration()
        steps, weights = zip(*weights_by_step.items(), strict=True)
        for run_step in self.generator.choices(steps, weights, k=STEP_COUNT):
            await run_step()


def score_match(viewer, collaboration, skills):
    is_same_city = viewer.city is not None and viewer.city == collaboration.city
    return (
        3 * len(set(skills) & set(viewer.skills))
        + 2 * len(set(collaboration.topics) & set(viewer.interests))
        + (is_same_city or collaboration.remote)
    )


async def score_listing(db, viewer, collaboration, open_roles):
    owner = await db.get_one(Member, collaboration.owner_id)
    skills = [skill for role in open_roles for skill in role.skills]
    return score_match(viewer, collaboration, skills) + 2 * (owner.plan == "pro")


async def score_recommendation(db, viewer, collaboration, open_roles):
    """Return None for a collaboration that must not be recommended."""
    application = await db.scalar(
        select(Application).filter_by(member_id=viewer.id, collaboration_id=collaboration.id)
    )
    if application or collaboration.owner_id == viewer.id:
        return None
    fits_goal = (
        ("earn_income" in viewer.goals and collaboration.model in ("paid", "revenue_share"))
        or ("do_research" in viewer.goals and collaboration.type == "research")
        or ("give_back" in viewer.goals and collaboration.model == "volunteer")
    )
    fits_without_skill = fits_goal and set(collaboration.topics) & set(viewer.interests)
    scores = [
        score_match(viewer, collaboration, role.skills) + 2 * fits_goal
        for role in open_roles
        if fits_without_skill or set(role.skills) & set(viewer.skills)
    ]
    return max(scores, default=None)


async def rank_by_brute_force(context, member, compute_score):
    async with open_transaction(context) as db:
        viewer = await db.get_one(Member, member.id)
        roles = (await db.scalars(select(Role).filter_by(deleted_at=None))).all()
        sort_keys = []
        for collaboration in await db.scalars(select(Collaboration).filter_by(status="open")):
            open_roles = [
                role
                for role in roles
                if role.collaboration_id == collaboration.id and role.filled < role.seats
            ]
            score = await compute_score(db, viewer, collaboration, open_roles)
            if score is not None:
                sort_keys.append((score, collaboration.published_at, str(collaboration.id)))
    return [(id, score) for score, _, id in sorted(sort_keys, reverse=True)]


@pytest.mark.parametrize(
    ("path", "params", "compute_score"),
    [
        pytest.param("/collaborations", {}, score_listing, id="discover"),
        pytest.param("/collaborations", {"q": "clinic"}, score_listing, id="search"),
        pytest.param("/recommendations", {}, score_recommendation, id="recommendations"),
    ],
)
@settings(
    max_examples=4,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(generator=st.randoms(use_true_random=True), page_size=st.integers(1, 4))
async def test_paging_equals_brute_force(
    context, create_member, path, params, compute_score, generator, page_size
):
    await delete_all_rows(context.engine)
    members = [await create_member(plan=plan, **draw_profile(generator)) for plan in PLANS]

    await Simulation(generator, members, published=[], memberships=[]).run_steps()

    for member in members:
        items = await list_all_items(member, path, limit=page_size, **params)
        expected_ranking = await rank_by_brute_force(context, member, compute_score)
        assert [(item["id"], item["matchScore"]) for item in items] == expected_ranking
