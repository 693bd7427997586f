"""Request and response bodies of logbook sync."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from hoistwise import limits
from hoistwise.equipment import DriveType, EquipmentType, RequestKind
from hoistwise.modules.assistant.schemas import (
    MAX_CHECK_COUNT,
    AlternativeCause,
    AnswerLine,
    Calculation,
    Check,
    Evidence,
    Label,
    Notes,
    TurnIndex,
)
from hoistwise.schemas import ApiModel, Timestamp

# JavaScript represents integers exactly only below 2**53.
Revision = Annotated[int, Field(ge=0, lt=2**53)]
Count = Annotated[int, Field(ge=0, lt=2**31)]


class Turn(ApiModel):
    id: UUID
    session_id: UUID
    index: TurnIndex
    question: str = Field(max_length=limits.QUESTION_LENGTH)
    likely_cause: AnswerLine
    checks: list[Check] = Field(max_length=MAX_CHECK_COUNT)
    follow_ups: list[AnswerLine] = Field(max_length=MAX_CHECK_COUNT)
    raw_text: str = Field(max_length=limits.RAW_TEXT_LENGTH)
    state: Literal["streaming", "complete", "failed", "refused"]
    created_at: Timestamp
    safety_note: AnswerLine | None = None
    alternative_causes: list[AlternativeCause] | None = Field(None, max_length=MAX_CHECK_COUNT)
    calculation: Calculation | None = None
    withheld_check_count: Count | None = None
    history_visit_count: Count | None = None


class Session(ApiModel):
    """A logbook entry. In a request, `revision` is the one that the device last received."""

    id: UUID
    equipment_type: EquipmentType
    kind: RequestKind
    title: str = Field(max_length=limits.TITLE_LENGTH)
    status: Literal["open", "diagnosed", "resolved"]
    findings: Notes
    resolution: Notes
    created_at: Timestamp
    updated_at: Timestamp
    turns: list[Turn] = Field(max_length=limits.TURN_COUNT)
    evidence: list[Evidence] = Field(max_length=limits.EVIDENCE_COUNT)
    site_name: Label | None = None
    equipment_label: Label | None = None
    drive_type: DriveType | None = None
    controller_model: Label | None = None
    revision: Revision | None = None
    conflict_of_id: UUID | None = None

    @model_validator(mode="after")
    def scope_children_to_session(self) -> Self:
        """A turn or evidence item belongs to the session that contains it, whatever it names."""
        for field_name, children in (("turns", self.turns), ("evidence", self.evidence)):
            if len({child.id for child in children}) < len(children):
                raise ValueError(f"{field_name} must have distinct IDs")
            for child in children:
                if child.session_id != self.id:
                    child.session_id = self.id
        return self


class SessionTombstone(ApiModel):
    """The stored state of a deleted session."""

    id: UUID
    deleted: Literal[True]
    revision: Revision
    updated_at: Timestamp


class SyncPage(ApiModel):
    """Changes in revision order. `cursor` is the `since` of the next request."""

    sessions: list[Session]
    deleted_ids: list[UUID]
    cursor: Revision
    has_more: bool
