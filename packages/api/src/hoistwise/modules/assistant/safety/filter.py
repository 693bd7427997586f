"""Applies rules.json. The app's safetyFilter.ts does the same; docs/safety.md has the syntax."""

import json
import re
import unicodedata
from pathlib import Path
from typing import TypedDict


class Rule(TypedDict):
    description: str
    patterns: list[str]


class TagRule(Rule):
    tag: str


Rewrite = tuple[re.Pattern[str], str]

RULES = json.loads(Path(__file__).with_name("rules.json").read_text(encoding="utf-8"))


def expand_pattern(patterns: list[str]) -> str:
    source = re.sub(r" ~([0-9]+)", r"(?: [^ .]+){0,\1}", "|".join(patterns))
    source = re.sub(r"<(\w+)>", lambda match: expand_vocabulary(match[1]), source)
    return f"(?:{source})"


def expand_vocabulary(name: str) -> str:
    return expand_pattern(RULES["vocabularies"][name]["patterns"])


def compile_pattern(patterns: list[str]) -> re.Pattern[str]:
    return re.compile(f" {expand_pattern(patterns)}(?= )")


def compile_tag_rules(rules: list[TagRule]) -> list[Rewrite]:
    return [(compile_pattern(rule["patterns"]), f" {rule['tag']}") for rule in rules]


def compile_spelling_rule(word: str) -> Rewrite:
    """Match `word` split by spaces, or with one edit after its first letter."""
    variants = [" ?".join(word)]
    for index in range(1, len(word)):
        prefix, letter, suffix = word[:index], word[index], word[index + 1 :]
        variants.append(f"{prefix}(?:[a-z]?{letter}?{suffix}|{suffix[:1]}{letter}{suffix[1:]})")
    pattern = f"(?={word[0]})(?!<correct_word> )(?:{'|'.join(variants)})"
    return compile_pattern([pattern]), f" {word}"


SHARED_REWRITES = [
    *((re.compile(rule["pattern"]), rule["replacement"]) for rule in RULES["normalization"]),
    *((compile_pattern([pattern]), f" {word}") for word, pattern in RULES["homophones"].items()),
    *(compile_spelling_rule(word) for word in RULES["spellingKeywords"]),
    *compile_tag_rules(RULES["tags"]),
]


class SafetyFilter:
    def __init__(self, exemptions: list[TagRule], rules: list[Rule]) -> None:
        self.rewrites = SHARED_REWRITES + compile_tag_rules(exemptions)
        self.patterns = [compile_pattern(rule["patterns"]) for rule in rules]

    def tag_text(self, text: str) -> str:
        tagged_text = f". {unicodedata.normalize('NFKD', text).lower()} ."
        for pattern, replacement in self.rewrites:
            tagged_text = pattern.sub(replacement, tagged_text)
        return tagged_text

    def is_unsafe(self, text: str) -> bool:
        tagged_text = self.tag_text(text)
        return any(pattern.search(tagged_text) for pattern in self.patterns)


REQUEST_FILTER = SafetyFilter(**RULES["request"])
INSTRUCTION_FILTER = SafetyFilter(**RULES["instruction"])


def is_unsafe_request(text: str) -> bool:
    """Return whether a question or evidence `text` asks to defeat a protective device."""
    return REQUEST_FILTER.is_unsafe(text)


def is_unsafe_instruction(text: str) -> bool:
    """Return whether a line or field of model output says to defeat a protective device."""
    return INSTRUCTION_FILTER.is_unsafe(text)
