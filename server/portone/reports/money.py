from decimal import ROUND_HALF_UP, Decimal

MAX_AMOUNT_CENTS = 1_000_000_000_00


def multiply_cents(factor: Decimal, cents: int) -> int:
    """Return `factor` × `cents`, rounded half up to a whole cent."""
    return int((factor * cents).to_integral_value(ROUND_HALF_UP))
