import pytest


async def update_profile(member, **changes):
    return (await member.client.patch("/members/me", json=changes)).json()


async def test_spellings_of_one_skill_become_one_tag(create_member):
    profile = await update_profile(await create_member(), skills=["react native", "React  Native "])

    assert profile["skills"] == ["React Native"]


async def test_comma_separated_skills_become_separate_tags(create_member):
    profile = await update_profile(await create_member(), skills=["Figma, UX research"])

    assert profile["skills"] == ["Figma", "UX research"]


async def test_punctuation_keeps_skills_distinct(create_member):
    profile = await update_profile(await create_member(), skills=["c", "c++", "c#"])

    assert profile["skills"] == ["C", "C++", "C#"]


async def test_new_skill_keeps_its_first_spelling(create_member):
    await create_member(skills=["Café management"])

    profile = await update_profile(await create_member(), skills=["cafe MANAGEMENT"])

    assert profile["skills"] == ["Café management"]


async def test_city_without_accents_resolves_to_the_known_city(create_member):
    assert (await update_profile(await create_member(), city="malmo"))["city"] == "Malmö"


async def test_length_is_counted_in_code_points(create_member):
    profile = await update_profile(await create_member(), displayName="😀" * 60)

    assert profile["displayName"] == "😀" * 60


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("displayName", "   ", "This can't be empty."),
        ("displayName", None, "This isn't a valid value."),
        ("displayName", "😀" * 61, "Use at most 60 characters."),
        ("bio", "a\0b", "This contains a character that can't be saved."),
        ("skills", [" , "], "Add at least 1."),
        ("skills", [str(number) for number in range(21)], "Add at most 20."),
    ],
)
async def test_invalid_value_gets_a_field_message(create_member, field, value, expected_message):
    error = await update_profile(await create_member(), **{field: value})

    assert error["fields"] == {field: expected_message}


async def test_omitted_fields_keep_their_values(create_member):
    member = await create_member(city="Malmö")

    assert (await update_profile(member, headline="Designer"))["city"] == "Malmö"


async def test_coordinates_are_rounded_to_two_decimals(create_member):
    profile = await update_profile(await create_member(), lat=55.60587, lng=13.00073)

    assert (profile["lat"], profile["lng"]) == (55.61, 13.0)


async def test_turning_location_sharing_off_erases_the_coordinates(create_member):
    member = await create_member(lat=55.61, lng=13.0)

    profile = await update_profile(member, locationSharing=False)

    assert (profile["lat"], profile["lng"]) == (None, None)
