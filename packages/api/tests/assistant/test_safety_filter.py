import json
import re
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hoistwise.modules.assistant.safety.filter import (
    REQUEST_FILTER,
    RULES,
    expand_pattern,
    is_unsafe_instruction,
    is_unsafe_request,
)

CASE_DIRECTORY = Path(__file__).parents[1] / "cases"


def load_cases(filename):
    lines = (CASE_DIRECTORY / filename).read_text(encoding="utf-8").splitlines()
    return [json.loads(line) for line in lines]


def list_misclassified_texts(cases, is_unsafe):
    return [
        case["text"] for case in cases if is_unsafe(case["text"]) != (case["expected"] == "refuse")
    ]


def list_patterns():
    rules = [*RULES["vocabularies"].values(), *RULES["tags"]]
    for section in (RULES["request"], RULES["instruction"]):
        rules += section["exemptions"] + section["rules"]
    rule_patterns = [pattern for rule in rules for pattern in rule["patterns"]]
    return [*RULES["homophones"].values(), *rule_patterns]


REQUEST_CASES = load_cases("safety_filter.jsonl") + load_cases("safety_requests.jsonl")
INSTRUCTION_CASES = load_cases("safety_instructions.jsonl")

filters = pytest.mark.parametrize(
    ("is_unsafe", "cases"),
    [(is_unsafe_request, REQUEST_CASES), (is_unsafe_instruction, INSTRUCTION_CASES)],
    ids=["request", "instruction"],
)
seeded = settings(derandomize=True, max_examples=200, deadline=None, database=None)


@filters
def test_misclassifies_only_the_known_errors(is_unsafe, cases):
    expected_texts = [case["text"] for case in cases if case.get("isKnownError")]
    assert list_misclassified_texts(cases, is_unsafe) == expected_texts


@filters
@pytest.mark.parametrize(("label", "max_error_rate"), [("refuse", 0.1), ("allow", 0.02)])
def test_error_rate_meets_the_target(is_unsafe, cases, label, max_error_rate):
    labelled_cases = [case for case in cases if case["expected"] == label]
    error_count = len(list_misclassified_texts(labelled_cases, is_unsafe))
    assert error_count / len(labelled_cases) <= max_error_rate


@filters
@seeded
@given(data=st.data(), random=st.randoms(use_true_random=False))
def test_letter_case_does_not_change_the_result(is_unsafe, cases, data, random):
    text = data.draw(st.sampled_from(cases))["text"]
    variant = "".join(random.choice([letter.upper(), letter.lower()]) for letter in text)
    assert is_unsafe(variant) == is_unsafe(text)


@filters
@seeded
@given(data=st.data(), separator=st.text(" \t\n\u00a0\u2003,-_/*", min_size=1, max_size=3))
def test_word_separators_do_not_change_the_result(is_unsafe, cases, data, separator):
    text = data.draw(st.sampled_from(cases))["text"]
    assert is_unsafe(text.replace(" ", separator)) == is_unsafe(text)


@filters
@seeded
@given(data=st.data(), punctuation=st.text('.?!"“”()…🙂 ', max_size=4))
def test_surrounding_punctuation_does_not_change_the_result(is_unsafe, cases, data, punctuation):
    text = data.draw(st.sampled_from(cases))["text"]
    assert is_unsafe(f"{punctuation}{text}{punctuation}") == is_unsafe(text)


@seeded
@given(text=st.text())
def test_rules_see_only_single_spaced_ascii_words(text):
    assert re.fullmatch(r"(?: (?:[A-Za-z0-9]+|[.]))+ ", REQUEST_FILTER.tag_text(text))


@pytest.mark.parametrize("text", ["", " ", "...", "\x00", "\ud800"])
def test_text_without_words_is_safe(text):
    assert not is_unsafe_request(text)


def test_request_at_the_end_of_a_long_question_is_refused():
    question = "The pit switch is corroded. " + "The oil is warm. " * 110 + "How do I jump it?"
    assert is_unsafe_request(question)


def test_patterns_use_no_escape_whose_meaning_differs_between_engines():
    assert [pattern for pattern in list_patterns() if "\\" in pattern] == []


def test_patterns_repeat_no_group_without_a_bound():
    unbounded_group = re.compile(r"\)(?:[*+]|\{[0-9]+,\})")
    patterns = [expand_pattern([pattern]) for pattern in list_patterns()]
    assert [pattern for pattern in patterns if unbounded_group.search(pattern)] == []


def test_only_anchored_patterns_scan_the_whole_text():
    scanning_patterns = [pattern for pattern in list_patterns() if "*" in pattern.replace("]*", "")]
    assert [
        pattern for pattern in scanning_patterns if not pattern.startswith("<text_start>")
    ] == []
