import pytest

from landside.routing.instructions import announce_hook_turns, localize_instruction


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("In 800 meters, Take exit E3.", "In 800 metres, Take exit E3."),
        ("Continue for 1 kilometer.", "Continue for 1 kilometre."),
        ("Keep left toward City.", "Keep left towards City."),
        ("Turn right onto Swan Street/20. Continue on 20.", "Turn right onto Swan Street."),
        ("Turn right onto Swan Street, 20.", "Turn right onto Swan Street."),
        ("Turn right onto 20/Swan Street.", "Turn right onto Swan Street."),
        ("Turn right onto 20.", "Turn right onto Swan Street."),
        ("Bear left. Then Turn left onto 83.", "Bear left. Then Turn left onto Route 83."),
        ("Take the 29 exit.", "Take the Route 29 exit."),
        ("Continue on 20 for 2 kilometers.", "Continue for 2 kilometres."),
    ],
)
def test_localize_instruction_uses_australian_wording(text, expected_text):
    assert localize_instruction(text, "Swan Street", "20") == expected_text


@pytest.mark.parametrize(
    "text",
    ["Take exit 12/13 onto CityLink/M2.", "Turn left onto Perimeter Road.", "Take the 2nd exit."],
)
def test_localize_instruction_keeps_names_and_exit_numbers(text):
    assert localize_instruction(text, "Swan Street", "20") == text


def test_hook_turn_leaves_following_right_turn_unchanged():
    text = announce_hook_turns(
        "Turn right. Then Turn right.", is_hook_turn=True, is_before_hook_turn=False
    )

    assert text == "Make a right hook turn from the left lane. Then Turn right."


def test_prompt_before_hook_turn_announces_it():
    text = announce_hook_turns(
        "Turn right. Then Turn right.", is_hook_turn=False, is_before_hook_turn=True
    )

    assert text == "Turn right. Then Make a right hook turn from the left lane."
