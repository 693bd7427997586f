import itertools
import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hoistwise.modules.assistant.completion_stream import MAX_EVENT_BYTES, CompletionDecoder
from hoistwise.modules.assistant.errors import InvalidAnswerError
from hoistwise.modules.assistant.model_answer import AnswerParser
from hoistwise_dev.fake_model.completion import encode_chunk

lines = st.text('ab"\\{}[],:é🛗\n\u2028', max_size=12).map("<{}>".format)
split_offsets = st.lists(st.integers(0, 600), max_size=60)


def split_at(sequence, offsets):
    boundaries = [0, *sorted(offsets), None]
    return [sequence[start:end] for start, end in itertools.pairwise(boundaries)]


@given(st.lists(lines, max_size=3), split_offsets, st.sampled_from([b"\n", b"\r\n"]))
def test_content_is_independent_of_chunk_boundaries(contents, offsets, line_ending):
    stream = b": ping\n\n" + b"".join(encode_chunk({"content": text}) for text in contents)
    chunks = split_at(stream.replace(b"\n", line_ending), offsets)
    decoder = CompletionDecoder()

    assert [text for chunk in chunks for text in decoder.decode_chunk(chunk)] == contents


def test_reasoning_and_usage_chunks_have_no_content():
    stream = encode_chunk({"content": None, "reasoning": "Hmm"}) + encode_chunk(None)

    assert list(CompletionDecoder().decode_chunk(stream)) == []


@pytest.mark.parametrize(
    "chunk",
    [b"data: <html>\n", b'data: {"choices": 1}\n', b"a" * (MAX_EVENT_BYTES + 1)],
    ids=["not JSON", "not a chunk", "unbounded line"],
)
def test_malformed_event_is_an_invalid_answer(chunk):
    with pytest.raises(InvalidAnswerError):
        list(CompletionDecoder().decode_chunk(chunk))


@given(lines, st.lists(lines, max_size=4), split_offsets, st.booleans())
def test_drafts_contain_only_complete_strings(likely_cause, checks, offsets, ensure_ascii):
    output = json.dumps({"likelyCause": likely_cause, "checks": checks}, ensure_ascii=ensure_ascii)
    parser = AnswerParser()

    drafts = [draft for part in split_at(output, offsets) if (draft := parser.parse_content(part))]

    for draft in drafts:
        assert draft.likely_cause in (None, likely_cause)
        assert (draft.checks or []) == checks[: len(draft.checks or [])]
    assert drafts[-1] == parser.parse_complete_output()


def test_line_is_available_as_soon_as_its_string_closes():
    parser = AnswerParser()
    parser.parse_content('{"refused": false, "likelyCause": "Worn')

    assert parser.parse_content(' gib."').likely_cause == "Worn gib."
