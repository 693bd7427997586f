"""Selects the canned answer for a job and adapts it to the evidence and history."""

import re
import textwrap
import tomllib
from pathlib import Path

from hoistwise_dev.fake_model.calculations import compose_calculation
from hoistwise_dev.fake_model.canned_answer import CamelCaseModel, CannedAnswer, Job

QUOTE_LENGTH = 90


class Scenario(CamelCaseModel):
    """An answer and the jobs that it fits. An omitted condition matches every job."""

    kind: str = "diagnose"
    equipment_types: tuple[str, ...] = ()
    drive_type: str | None = None
    question_pattern: str = ""
    evidence_pattern: str = ""
    answer: CannedAnswer

    def matches_job(self, job: Job) -> bool:
        evidence_text = " ".join(
            f"{item.measurement}: {item.reading}" for item in job.new_evidence if item.measurement
        )
        return (
            self.kind == job.kind
            and (not self.equipment_types or job.equipment_type in self.equipment_types)
            and self.drive_type in (None, job.drive_type)
            and re.search(self.question_pattern, job.question, re.IGNORECASE) is not None
            and re.search(self.evidence_pattern, evidence_text, re.IGNORECASE) is not None
        )


SCENARIOS = [
    Scenario.model_validate(entry)
    for entry in tomllib.loads(Path(__file__).with_name("scenarios.toml").read_text("utf-8"))[
        "scenarios"
    ]
]


def quote_text(text: str) -> str:
    return f"“{textwrap.shorten(text, QUOTE_LENGTH, placeholder='…').rstrip('.')}”"


def describe_change(job: Job) -> str | None:
    """Return the sentence that says what the newest evidence or check result changes."""
    readings = [
        f"{item.measurement} at {item.reading}" for item in job.new_evidence if item.measurement
    ]
    if readings:
        return f"With {' and '.join(readings[-3:])}, the search narrows."
    if notes := [item.observation for item in job.new_evidence if item.observation]:
        return f"Your note {quote_text(notes[-1])} supports this."
    checks = job.prior_turns[-1].checks if job.prior_turns else []
    if any(check.status == "abnormal" for check in checks):
        return "The abnormal check result confirms the direction."
    if any(check.status == "normal" for check in checks):
        return "The normal check result rules out the simplest explanation."
    return None


def compose_answer(job: Job) -> CannedAnswer:
    if job.kind == "calculate":
        return compose_calculation(job)
    scenario = next(scenario for scenario in SCENARIOS if scenario.matches_job(job))
    answer = scenario.answer.model_copy(deep=True)
    if change := describe_change(job):
        answer.likely_cause = f"{change} {answer.likely_cause}"
    if visit := next((visit for visit in job.equipment_history if visit.resolution), None):
        answer.checks.insert(
            0, f"Recheck the repair from {visit.date[:10]}: {quote_text(visit.resolution)}."
        )
    return answer
