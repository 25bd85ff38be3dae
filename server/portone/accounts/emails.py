GMAIL_DOMAINS = {"gmail.com", "googlemail.com"}


def normalize_email(email: str) -> str:
    """Return the form in which two spellings of one mailbox are equal. Only Gmail ignores dots and +tags."""
    local_part, _, domain = email.strip().lower().rpartition("@")
    if domain in GMAIL_DOMAINS:
        return local_part.partition("+")[0].replace(".", "") + "@gmail.com"
    return f"{local_part}@{domain}"
