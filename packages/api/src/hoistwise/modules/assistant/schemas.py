"""Request and response bodies of the assistant. The logbook stores several of these types."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from hoistwise import limits
from hoistwise.equipment import DriveType, EquipmentType, MeasurementUnit, RequestKind
from hoistwise.schemas import ApiModel, Timestamp

MAX_CHECK_COUNT = 40
MAX_FOLLOW_UP_COUNT = 4
MAX_ALTERNATIVE_CAUSE_COUNT = 3
MAX_CALCULATION_INPUT_COUNT = 20

Question = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=limits.QUESTION_MIN_LENGTH,
        max_length=limits.QUESTION_LENGTH,
    ),
]
AnswerLine = Annotated[str, Field(max_length=limits.ANSWER_LINE_LENGTH)]
Label = Annotated[str, Field(max_length=limits.LABEL_LENGTH)]
Notes = Annotated[str, Field(max_length=limits.NOTES_LENGTH)]
TurnIndex = Annotated[int, Field(ge=0, lt=2**31)]

Section = Literal["likelyCause", "safetyNote", "checks", "alternativeCauses", "followUps"]
FeedbackReason = Literal["wrong", "unsafe", "offensive", "other"]
ModelErrorCode = Literal[
    "model_unavailable", "model_busy", "model_invalid_answer", "model_incomplete_answer"
]


class Check(ApiModel):
    id: Label
    text: AnswerLine
    done: bool
    result: Literal["normal", "abnormal"] | None = None


class AlternativeCause(ApiModel):
    cause: AnswerLine
    distinguishing_sign: AnswerLine


class CalculationInput(ApiModel):
    symbol: AnswerLine
    label: AnswerLine
    value: float
    unit: AnswerLine


class Formula(ApiModel):
    """A calculation as the model supplies it, without a result."""

    expression: AnswerLine
    inputs: list[CalculationInput] = Field(max_length=MAX_CALCULATION_INPUT_COUNT)
    result_unit: AnswerLine


class Calculation(Formula):
    """A formula and its result; `value` is null when the formula cannot be evaluated."""

    value: float | None


class EvidenceContent(ApiModel):
    kind: Literal["observation", "measurement"]
    note: str | None = Field(default=None, max_length=limits.OBSERVATION_LENGTH)
    name: Label | None = None
    value: float | None = None
    unit: MeasurementUnit | None = None
    follow_up_question: AnswerLine | None = None

    @model_validator(mode="after")
    def require_fields_of_kind(self) -> Self:
        if self.kind == "observation" and not self.note:
            raise ValueError("an observation requires note")
        if self.kind == "measurement" and not (self.name and self.value is not None and self.unit):
            raise ValueError("a measurement requires name, value and unit")
        return self


class Evidence(EvidenceContent):
    """An observation or a measurement. `turnIndex` is the first turn that it is sent with."""

    id: UUID
    session_id: UUID
    turn_index: TurnIndex
    created_at: Timestamp | None = None


class TurnEvidence(EvidenceContent):
    """Evidence in a turn request. An item without `turnIndex` is new."""

    turn_index: TurnIndex | None = None

    def is_after_turn(self, index: int) -> bool:
        return self.turn_index is None or self.turn_index > index


class PriorTurn(ApiModel):
    index: TurnIndex | None = None
    question: str = Field(max_length=limits.QUESTION_LENGTH)
    likely_cause: AnswerLine
    checks: list[Check | AnswerLine] = Field(max_length=MAX_CHECK_COUNT)
    follow_ups: list[AnswerLine] | None = Field(default=None, max_length=MAX_CHECK_COUNT)
    calculation: Calculation | None = None


class EquipmentVisit(ApiModel):
    date: Label
    symptom: str = Field(max_length=limits.QUESTION_LENGTH)
    findings: Notes
    resolution: Notes


class TurnRequest(ApiModel):
    turn_id: UUID
    equipment_type: EquipmentType
    kind: RequestKind
    question: Question
    prior_turns: list[PriorTurn] = Field(max_length=limits.TURN_COUNT)
    evidence: list[TurnEvidence] = Field(max_length=limits.EVIDENCE_COUNT)
    drive_type: DriveType | None = None
    controller_model: Label | None = None
    equipment_history: list[EquipmentVisit] | None = Field(
        default=None, max_length=limits.HISTORY_VISIT_COUNT
    )

    def get_last_prior_index(self) -> int:
        return max(
            (
                list_index if turn.index is None else turn.index
                for list_index, turn in enumerate(self.prior_turns)
            ),
            default=-1,
        )

    def partition_evidence(self) -> tuple[list[TurnEvidence], list[TurnEvidence]]:
        """Return the evidence that a prior turn has considered, and the new evidence."""
        last_index = self.get_last_prior_index()
        return (
            [item for item in self.evidence if not item.is_after_turn(last_index)],
            [item for item in self.evidence if item.is_after_turn(last_index)],
        )


class Answer(ApiModel):
    """A finished answer. A refused one contains no model text."""

    refused: bool
    likely_cause: AnswerLine
    checks: list[AnswerLine]
    follow_ups: list[AnswerLine]
    safety_note: AnswerLine | None = None
    alternative_causes: list[AlternativeCause] | None = None
    calculation: Calculation | None = None
    withheld_check_count: int | None = None


class LineEvent(ApiModel):
    type: Literal["line"]
    section: Section
    text: str


class ResultEvent(ApiModel):
    type: Literal["result"]
    answer: Answer


class ErrorEvent(ApiModel):
    type: Literal["error"]
    code: ModelErrorCode
    message: str


class Transcript(ApiModel):
    text: str


class FeedbackRequest(ApiModel):
    turn_id: UUID
    reason: FeedbackReason
    comment: str | None = Field(default=None, max_length=limits.FEEDBACK_COMMENT_LENGTH)
    question: str = Field(max_length=limits.QUESTION_LENGTH)
    answer_text: str = Field(max_length=limits.RAW_TEXT_LENGTH)
