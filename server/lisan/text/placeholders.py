"""Placeholders for the parts of a sentence that a model must not alter. The models copy `Z1`, `Z2`, … reliably."""

import regex

from lisan.languages import ENGLISH, TURKISH
from lisan.text.rules import get_pattern
from lisan.text.suffixes import attach_ending


class Placeholders:
    """The values that the placeholders of one sentence stand for."""

    def __init__(self) -> None:
        self._values: dict[str, str] = {}
        self._tokens: dict[str, str] = {}

    def add_value(self, value: str) -> str:
        """Return a new placeholder, which `restore_values` replaces with `value`."""
        placeholder = f"Z{len(self._values) + 1}"
        self._values[placeholder] = value
        return placeholder

    def add_token(self, token: str) -> str:
        """Like `add_value`, for a token that `reveal_tokens` shows to the model."""
        placeholder = self.add_value(token)
        self._tokens[placeholder] = token
        return placeholder

    def mask_tokens(self, sentence: str, language: str) -> str:
        """Replace the addresses, phone numbers, codes, passwords, prices, dates and emoji of `sentence`."""
        if not get_pattern("protectedTokenHint").search(sentence):
            return sentence

        def mask_token(token: regex.Match[str]) -> str:
            neighbors = (sentence[max(token.start() - 1, 0) : token.start()], sentence[token.end() : token.end() + 1])
            left_space, right_space = (
                " " if get_pattern("attachedCharacter").match(text) else "" for text in neighbors
            )
            add_placeholder = self.add_token if get_pattern("readableToken").match(token[0]) else self.add_value
            return left_space + add_placeholder(token[0]) + right_space

        # The English and Turkish models drop words in other scripts.
        pattern_name = "protectedTokenOrForeignText" if language in (ENGLISH, TURKISH) else "protectedToken"
        return get_pattern(pattern_name).sub(mask_token, sentence)

    def reveal_tokens(self, masked: str) -> str:
        """Put back the numbers, codes and names, because a model words a sentence better with them."""
        if not self._tokens:
            return masked
        return get_pattern("placeholder").sub(lambda match: self._tokens.get(match[1], match[1]) + match[2], masked)

    def has_revealed_tokens(self, output: str, revealed: str) -> bool:
        """Return whether `output` has each token as often as the model's input `revealed`, with no digit added."""
        return all(
            output.count(token) == revealed.count(token) and _find_digit_runs(token) <= _find_digit_runs(output)
            for token in self._tokens.values()
        )

    def restore_values(self, output: str, language: str, is_revealed: bool) -> str:
        """Put each value into `output` once: a repeated placeholder is dropped, and a lost one is appended."""
        if not self._values:
            return output
        remaining = {key: value for key, value in self._values.items() if not (is_revealed and key in self._tokens)}

        def restore_value(match: regex.Match[str]) -> str:
            if match[1] not in remaining:
                return "" if match[1] in self._values else match[0]
            value = remaining.pop(match[1])
            if language == TURKISH:
                return attach_ending(value, match[2])
            # Any suffix but the possessive was copied from Turkish.
            return value + (match[2] if match[2][1:] == "s" else "")

        pattern_name = "turkishPlaceholder" if language == TURKISH else "placeholder"
        restored = get_pattern(pattern_name).sub(restore_value, output)
        return " ".join([*restored.split(), *remaining.values()])


def _find_digit_runs(text: str) -> set[str]:
    return {digits[0] for digits in get_pattern("digits").finditer(text)}
