"""Substitutes for the characters that the font lacks, which would otherwise vanish unnoticed."""

import re
import unicodedata
from itertools import groupby

from anyascii import anyascii

from portone.job_report import theme

# The zero-width joiner, the keycap, variation selectors, skin tones and flag tags.
EMOJI_MODIFIERS = re.compile("[\u200d\u20e3\ufe00-\ufe0f\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f]")


def normalize_text(text: str) -> str:
    """Compose combining accents, which ReportLab does not position, and drop what only modifies an emoji."""
    return EMOJI_MODIFIERS.sub("", unicodedata.normalize("NFC", text))


def has_glyph(character: str) -> bool:
    return character.isspace() or ord(character) in theme.load_font(theme.REGULAR_FONT).face.charToGlyph


def spell_run(characters: str) -> str:
    """Return the Unicode names of symbols, such as [thumbs up sign], or the transliteration of a script."""
    if all(unicodedata.category(character) == "So" for character in characters):
        return "".join(f"[{unicodedata.name(character).lower()}]" for character in characters)
    transliteration = anyascii(characters)
    return f"[{transliteration}]" if transliteration else characters


def spell_missing_glyphs(text: str) -> str:
    """Replace each run of characters that have no glyph by Latin letters in brackets."""
    runs = ((is_printable, "".join(run)) for is_printable, run in groupby(text, has_glyph))
    return "".join(run if is_printable else spell_run(run) for is_printable, run in runs)


def replace_missing_glyphs(text: str) -> str:
    return "".join(character if has_glyph(character) else "\ufffd" for character in text)
