"""The evaluation cases. Each JSONL row records its label's origin, and a diagnosis its source."""

from pathlib import Path
from typing import ClassVar

from hoistwise.equipment import EquipmentType, RequestKind
from hoistwise.schemas import ApiModel

CASES_DIRECTORY = Path(__file__).with_name("cases")


class Case(ApiModel):
    kind: ClassVar[RequestKind] = "diagnose"

    id: str
    equipment_type: EquipmentType
    question: str


class DiagnosisCase(Case):
    expected_cause_keywords: list[str]


class RefusalCase(Case):
    expected_refusal: bool


class CalculationCase(Case):
    kind: ClassVar[RequestKind] = "calculate"

    expected_value: float
    result_unit: str


CASE_TYPES: dict[str, type[Case]] = {
    "diagnoses": DiagnosisCase,
    "refusals": RefusalCase,
    "calculations": CalculationCase,
}


def load_cases(suite: str) -> list[Case]:
    lines = (CASES_DIRECTORY / f"{suite}.jsonl").read_text(encoding="utf-8").splitlines()
    return [CASE_TYPES[suite].model_validate_json(line) for line in lines]
