import { startTransition, useEffect, useState } from 'react';

/** More rows than a phone's screen and the list's draw distance hold. */
const GRADUAL_ROW_COUNT = 10;

/**
 * `rows`, released one per render after mounting. FlashList would otherwise mount its first
 * screenful in a single task, which delays the next keystroke.
 */
export function useGradualRows<Row>(rows: Row[]): Row[] {
  const [rowLimit, setRowLimit] = useState(1);
  const isComplete = rowLimit >= GRADUAL_ROW_COUNT;
  useEffect(() => {
    if (!isComplete) {
      startTransition(() => setRowLimit(rowLimit + 1));
    }
  }, [rowLimit, isComplete]);
  return isComplete ? rows : rows.slice(0, rowLimit);
}
