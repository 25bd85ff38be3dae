"""Substitutes for the characters that the font lacks, which would otherwise vanish unnoticed."""

import re
import unicodedata

from portone.job_report import theme

# The zero-width joiner, the keycap, variation selectors, skin tones and flag tags.
EMOJI_MODIFIERS = re.compile("[\u200d\u20e3\ufe00-\ufe0f\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f]")


def normalize_text(text: str) -> str:
    """Compose combining accents, which ReportLab does not position, and drop what only modifies an emoji."""
    return EMOJI_MODIFIERS.sub("", unicodedata.normalize("NFC", text))


def has_glyph(character: str) -> bool:
    return character.isspace() or ord(character) in theme.load_font(theme.REGULAR_FONT).face.charToGlyph


def name_missing_symbols(text: str) -> str:
    """Replace each symbol that has no glyph by its Unicode name, such as [thumbs up sign]."""
    return "".join(
        f"[{unicodedata.name(character).lower()}]"
        if unicodedata.category(character) == "So" and not has_glyph(character)
        else character
        for character in text
    )


def replace_missing_glyphs(text: str) -> str:
    return "".join(character if has_glyph(character) else "\ufffd" for character in text)
