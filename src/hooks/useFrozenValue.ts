import { useState } from 'react';

/** Returns `value`, except that while `isFrozen` it keeps returning what `value` was when that began. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [snapshot, setSnapshot] = useState({ value, isFrozen });
  if (snapshot.isFrozen !== isFrozen) {
    setSnapshot({ value, isFrozen });
  }
  return isFrozen && snapshot.isFrozen ? snapshot.value : value;
}
