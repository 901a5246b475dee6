import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roomwright.rendering.palettes import STYLE_PRESETS
from roomwright.rendering.prompts.interpreter import PictureState
from roomwright.rendering.prompts.suggestions import suggest_replies
from roomwright.rendering.prompts.vocabulary import get_prompt_vocabulary
from roomwright.rendering.scene_input import SceneInput
from tests.rendering.helpers import create_scene, interpret_chat

WORDS = st.sampled_from([*get_prompt_vocabulary().words, ",", ".", "9999", "0", "#a1b2c3"])
PROMPTS = st.lists(WORDS, max_size=10).map(" ".join) | st.text(max_size=30)


def interpret_reply(*prompts, **scene_options):
    return interpret_chat("", *prompts, **scene_options)[-1]


@pytest.mark.parametrize("style", STYLE_PRESETS)
def test_name_of_a_style_card_selects_only_that_style(style):
    result = interpret_reply(STYLE_PRESETS[style].name)

    assert result.state.style.model_dump(exclude_defaults=True) == {"interiorStyle": style}


@pytest.mark.parametrize("prompt", ["", "at night, sage walls, no rug, leather sofa, add plants"])
def test_every_suggestion_changes_the_picture(prompt):
    scene = SceneInput.model_validate(create_scene())
    suggestions = suggest_replies(interpret_reply(prompt).state.style, scene)

    assert len(suggestions) >= 4
    assert [text for text in suggestions if not interpret_reply(prompt, text).is_actionable] == []


def test_answer_lists_the_changes_in_the_users_words():
    result = interpret_reply("cozy scandi evening, gray walls, oak floor, turn left a bit")

    assert [change.text for change in result.answer.applied] == [
        "Scandinavian",
        "Evening",
        "Warm light",
        "Grey walls",
        "Oak floor",
        "Turned left 15°",
    ]


@pytest.mark.parametrize(
    ("prompts", "note"),
    [
        (["navy sofa", "navy sofa"], "The picture looks like that already."),
        (["much warmer", "warmer", "warmer"], "The light is as warm as it goes."),
        (["red bed"], "This view doesn\u2019t show the bed."),
        (["gold mirror"], "This plan has no mirrors."),
        (["leather floor"], "The floor can\u2019t be leather."),
        (["move the sofa left"], "Furniture is moved in the plan editor."),
        (["go back to the ninth one"], "There is no such picture in this chat yet."),
        (["move forward 5 m", "closer"], "A wall is in the way."),
    ],
)
def test_reply_that_cannot_change_the_picture_says_why(prompts, note):
    result = interpret_reply(*prompts)

    assert (result.is_actionable, result.answer.notes, result.answer.applied) == (False, [note], [])


def test_change_out_of_view_is_rendered_with_a_turn_toward_it():
    result = interpret_reply("red bed, and look at the bed")

    assert (result.is_actionable, result.answer.notes) == (True, [])


def test_camera_stops_short_of_a_wall():
    assert interpret_reply("move forward 5 m").state.camera.y == pytest.approx(378)


def test_camera_stays_under_the_ceiling():
    assert interpret_reply("raise the camera 3 m").state.camera.z == pytest.approx(228)


def test_view_from_above_is_not_moved_by_words():
    assert not interpret_reply("turn left", isCutaway=True).is_actionable


@pytest.mark.parametrize("prompt", ["", "try again"])
def test_repeat_renders_the_same_look(prompt):
    *_, first, second = interpret_chat("glam", prompt)

    assert second.is_actionable
    assert second.state == first.state


def test_common_word_is_not_taken_for_a_misspelt_colour():
    assert not interpret_reply("pick the walls I said").is_actionable


@settings(max_examples=100, deadline=None, derandomize=True)
@given(PROMPTS, PROMPTS)
def test_any_prompt_gives_a_state_that_can_be_stored(prompt, reply):
    state = interpret_chat(prompt, reply)[-1].state

    assert PictureState.model_validate_json(state.model_dump_json()) == state
