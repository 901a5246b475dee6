import pytest

from tests.rendering.prompt_table import load_cases, run_case

CASES = load_cases("prompts.txt") + load_cases("prompts_second_set.txt")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.prompt)
def test_prompt_changes_only_what_it_names_and_reports_the_rest(case):
    changes, unknown_text = run_case(case)

    assert changes == case.changes
    assert [word for word in case.unknown_words if word not in unknown_text] == []
    assert bool(unknown_text) == bool(case.unknown_words)
