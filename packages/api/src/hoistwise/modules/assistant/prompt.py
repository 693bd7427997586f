"""Builds the model's messages. User text appears only as JSON data in the user message."""

import json
import tomllib
from pathlib import Path

from openai.types.chat import ChatCompletionMessageParam

from hoistwise.modules.assistant.schemas import Check, PriorTurn, TurnEvidence, TurnRequest

PROMPT = tomllib.loads(Path(__file__).with_name("prompt.toml").read_text(encoding="utf-8"))


def build_system_prompt(turn: TurnRequest) -> str:
    # The text that all turns share comes first, for the endpoint's prefix cache.
    sections = [PROMPT["shared"], PROMPT["kinds"][turn.kind]]
    sections.append(PROMPT["equipment"][turn.equipment_type])
    if turn.equipment_type not in ("escalator", "moving_walk"):
        sections.append(PROMPT["drives"][turn.drive_type or "unknown"])
    return "\n".join(sections)


def omit_empty_fields(**fields: object) -> dict[str, object]:
    return {name: value for name, value in fields.items() if value}


def describe_check(check: Check | str) -> dict[str, object]:
    if isinstance(check, str):
        return {"text": check, "status": "not_done"}
    return {"text": check.text, "status": check.result or ("done" if check.done else "not_done")}


def describe_prior_turn(turn: PriorTurn) -> dict[str, object]:
    return {"question": turn.question} | omit_empty_fields(
        likelyCause=turn.likely_cause,
        checks=[describe_check(check) for check in turn.checks],
        followUps=turn.follow_ups,
        calculation=turn.calculation and turn.calculation.model_dump(),
    )


def describe_evidence(evidence: TurnEvidence) -> dict[str, object]:
    is_measurement = evidence.kind == "measurement"
    return omit_empty_fields(
        inReplyTo=evidence.follow_up_question,
        observation=evidence.note,
        measurement=is_measurement and evidence.name,
        reading=is_measurement and f"{evidence.value:.12g} {evidence.unit}",
    )


def build_messages(turn: TurnRequest) -> list[ChatCompletionMessageParam]:
    earlier_evidence, new_evidence = turn.partition_evidence()
    job = omit_empty_fields(
        equipmentType=turn.equipment_type,
        driveType=turn.drive_type,
        controllerModel=turn.controller_model,
        equipmentHistory=[visit.model_dump() for visit in turn.equipment_history or []],
        priorTurns=[describe_prior_turn(prior) for prior in turn.prior_turns],
        earlierEvidence=[describe_evidence(item) for item in earlier_evidence],
        newEvidence=[describe_evidence(item) for item in new_evidence],
        kind=turn.kind,
        question=turn.question,
    )
    return [
        {"role": "system", "content": build_system_prompt(turn)},
        {"role": "user", "content": json.dumps(job, ensure_ascii=False)},
    ]
