import { useEffect, useState } from 'react';

/** About as many rows as the list mounts on a phone. */
const GRADUAL_ROW_COUNT = 10;

/** Corrects the first of `shownRows` that differs from `rows`; returns `rows` if none does. */
function advanceRows<Row>(shownRows: Row[], rows: Row[]): Row[] {
  const index = rows.slice(0, GRADUAL_ROW_COUNT).findIndex((row, i) => row !== shownRows[i]);
  if (index === -1) {
    return rows;
  }
  const correctRows = rows.slice(0, index + 1);
  return [...correctRows, ...shownRows.slice(index + 1).filter(row => !correctRows.includes(row))];
}

/**
 * `rows`, reached from the top by one row per render. FlashList would otherwise render a whole
 * screenful in a single task, which delays the next keystroke.
 */
export function useGradualRows<Row>(rows: Row[]): Row[] {
  const [shownRows, setShownRows] = useState(() => rows.slice(0, 1));
  useEffect(() => {
    if (shownRows !== rows) {
      const timer = setTimeout(() => setShownRows(advanceRows(shownRows, rows)));
      return () => clearTimeout(timer);
    }
  }, [shownRows, rows]);
  return shownRows;
}
