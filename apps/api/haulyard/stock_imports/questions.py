from dataclasses import dataclass, field
from typing import NamedTuple

# A column mapped to the wrong field would otherwise ask about each of its values.
MAX_OPTIONAL_QUESTION_COUNT = 20


class Option(NamedTuple):
    value: str
    label: str


@dataclass(frozen=True)
class Question:
    # Names the ambiguity rather than the file, so that the answer applies to later files too.
    key: str
    prompt: str
    options: tuple[Option, ...]
    # An open required question blocks the commit.
    is_required: bool = False
    # The option that applies while the question is open. The preview shows it as assumed.
    default: str | None = None


@dataclass
class Questionnaire:
    """Collects the ambiguities met in a file, and supplies the dealer's answers to them."""

    answers: dict[str, str]
    questions: dict[str, Question] = field(default_factory=dict)

    def ask(self, question: Question) -> str | None:
        """Record `question`, and return its answer, or its default while it is open."""
        if question.is_required or len(self.questions) < MAX_OPTIONAL_QUESTION_COUNT:
            self.questions.setdefault(question.key, question)
        return self.get_answer(question) or question.default

    def get_answer(self, question: Question) -> str | None:
        answer = self.answers.get(question.key)
        return answer if any(option.value == answer for option in question.options) else None
