"""The model's output: the schema that it must follow, and parsing while it streams."""

from contextlib import suppress

from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import (
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic_core import from_json

from hoistwise import limits
from hoistwise.modules.assistant.errors import IncompleteAnswerError, InvalidAnswerError
from hoistwise.modules.assistant.schemas import (
    MAX_CHECK_COUNT,
    AlternativeCause,
    AnswerLine,
    Formula,
)
from hoistwise.schemas import ApiModel

JsonSchema = dict[str, object]


def describe_object(**properties: JsonSchema) -> JsonSchema:
    """Strict mode requires every property and forbids additional ones."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def describe_array(items: JsonSchema) -> JsonSchema:
    return {"type": "array", "items": items}


def describe_nullable(schema: JsonSchema) -> JsonSchema:
    return {"anyOf": [schema, {"type": "null"}]}


STRING: JsonSchema = {"type": "string"}
# Models write the keys in this order, which is the order of the lines on the screen.
ANSWER_SCHEMA = describe_object(
    refused={"type": "boolean"},
    likelyCause=STRING,
    safetyNote=describe_nullable(STRING),
    calculation=describe_nullable(
        describe_object(
            expression=STRING,
            inputs=describe_array(
                describe_object(symbol=STRING, label=STRING, value={"type": "number"}, unit=STRING)
            ),
            resultUnit=STRING,
        )
    ),
    checks=describe_array(STRING),
    alternativeCauses=describe_array(describe_object(cause=STRING, distinguishingSign=STRING)),
    followUps=describe_array(STRING),
)
RESPONSE_FORMAT: ResponseFormatJSONSchema = {
    "type": "json_schema",
    "json_schema": {"name": "answer", "strict": True, "schema": ANSWER_SCHEMA},
}


class ModelAnswer(ApiModel):
    """Unscreened output. Fields are optional, since some servers ignore `strict`."""

    model_config = ConfigDict(str_strip_whitespace=True)

    refused: bool | None = None
    likely_cause: AnswerLine | None = None
    safety_note: AnswerLine | None = None
    calculation: Formula | None = None
    checks: list[AnswerLine] | None = Field(default=None, max_length=MAX_CHECK_COUNT)
    alternative_causes: list[AlternativeCause] | None = None
    follow_ups: list[AnswerLine] | None = None

    @field_validator("safety_note", "calculation", "alternative_causes", "follow_ups", mode="wrap")
    @classmethod
    def drop_invalid_field(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        """The answer is usable without these fields, and its first lines are already sent."""
        try:
            return validate(value)
        except ValidationError:
            return None

    @field_validator("calculation")
    @classmethod
    def drop_blank_formula(cls, formula: Formula | None) -> Formula | None:
        return formula if formula and formula.expression.strip() else None


class AnswerParser:
    """Accumulates the output. Text around the JSON object, such as a code fence, is ignored."""

    def __init__(self) -> None:
        self._output = ""
        self._document: object = None

    def parse_content(self, content: str) -> ModelAnswer | None:
        """Append `content`; return the fields completed so far if it completed another."""
        self._output += content
        if len(self._output) > limits.RAW_TEXT_LENGTH:
            raise IncompleteAnswerError(
                f"The model output exceeds {limits.RAW_TEXT_LENGTH} characters."
            )
        # Only a quotation mark can complete a string.
        if '"' not in content:
            return None
        # Malformed output is reported by parse_complete_output, once it is known to be malformed.
        with suppress(ValueError):
            document = from_json(self._output[self._output.index("{") :], allow_partial=True)
            remove_unfinished_objects(document)
            if document != self._document:
                self._document = document
                return ModelAnswer.model_validate(document)
        return None

    def parse_complete_output(self) -> ModelAnswer:
        json_text = self._output[self._output.find("{") : self._output.rfind("}") + 1]
        try:
            return ModelAnswer.model_validate_json(json_text)
        except ValidationError as error:
            raise InvalidAnswerError from error


def remove_unfinished_objects(document: dict[str, object]) -> None:
    # A calculation has no line, so it is read only from the complete output.
    document.pop("calculation", None)
    alternatives = document.get("alternativeCauses")
    if isinstance(alternatives, list):
        document["alternativeCauses"] = [
            item
            for item in alternatives
            if isinstance(item, dict) and len(item) >= len(AlternativeCause.model_fields)
        ]
