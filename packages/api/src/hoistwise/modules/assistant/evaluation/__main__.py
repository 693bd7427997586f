import argparse
import asyncio
import json
import logging
import sys
from pathlib import Path

from pydantic import ValidationError

from hoistwise.config import ModelSettings
from hoistwise.logs import configure_logging
from hoistwise.modules.assistant.evaluation.dataset import CASE_TYPES, load_cases
from hoistwise.modules.assistant.evaluation.runner import run_cases
from hoistwise.modules.assistant.evaluation.scoring import Outcome, format_table, score_outcome


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="npm run evaluate --", description="Score the model at MODEL_BASE_URL."
    )
    parser.add_argument("--suite", choices=CASE_TYPES, action="append", help="default: all")
    parser.add_argument("--concurrency", type=int, default=4, help="default: 4")
    parser.add_argument("--output", type=Path, help="write each answer and its scores as JSONL")
    arguments = parser.parse_args()
    if arguments.concurrency < 1:
        parser.error("--concurrency must be at least 1")
    return arguments


def load_settings() -> ModelSettings:
    try:
        return ModelSettings()
    except ValidationError as error:
        names = ", ".join(str(detail["loc"][0]).upper() for detail in error.errors())
        sys.exit(f"Missing or invalid environment variables: {names}")


def serialize_outcome(outcome: Outcome) -> str:
    record = {
        "case": outcome.case.model_dump(),
        "answer": outcome.answer and outcome.answer.model_dump(),
        "errorCode": outcome.error_code,
        "scores": score_outcome(outcome),
    }
    return json.dumps(record, ensure_ascii=False) + "\n"


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings()
    configure_logging()
    logging.getLogger("hoistwise").setLevel(logging.WARNING)
    cases = [case for suite in arguments.suite or CASE_TYPES for case in load_cases(suite)]
    sys.stdout.write(
        f"Running {len(cases)} model-labelled cases against {settings.model_name} "
        f"at {settings.model_base_url.host}\n"
    )
    outcomes = asyncio.run(run_cases(settings, cases, arguments.concurrency))
    sys.stdout.write(f"\n{format_table(outcomes)}\n")
    if arguments.output:
        arguments.output.write_text("".join(map(serialize_outcome, outcomes)), encoding="utf-8")
    if not any(outcome.answer for outcome in outcomes):
        sys.exit("The model answered no case; the log above gives the reasons.")


if __name__ == "__main__":
    main()
