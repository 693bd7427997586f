"""The fake model's input and output documents, declared independently of the server's."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class JobEvidence(CamelCaseModel):
    observation: str | None = None
    measurement: str | None = None
    reading: str | None = None


class JobCheck(CamelCaseModel):
    text: str
    status: str


class JobTurn(CamelCaseModel):
    question: str
    checks: list[JobCheck] = []


class JobVisit(CamelCaseModel):
    date: str
    resolution: str = ""


class Job(CamelCaseModel):
    equipment_type: str
    kind: str
    question: str
    drive_type: str | None = None
    prior_turns: list[JobTurn] = []
    new_evidence: list[JobEvidence] = []
    equipment_history: list[JobVisit] = []


class CannedInput(CamelCaseModel):
    symbol: str
    label: str
    value: float
    unit: str


class CannedCalculation(CamelCaseModel):
    expression: str
    inputs: list[CannedInput]
    result_unit: str


class CannedAlternative(CamelCaseModel):
    cause: str
    distinguishing_sign: str


class CannedAnswer(CamelCaseModel):
    refused: bool = False
    likely_cause: str
    safety_note: str | None = None
    calculation: CannedCalculation | None = None
    checks: list[str] = []
    alternative_causes: list[CannedAlternative] = []
    follow_ups: list[str] = []
