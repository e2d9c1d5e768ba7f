import { useState } from "react";

const INITIAL_ROW_LIMIT = 60;

export interface Paging {
  rowLimit: number;
  /** Doubles rowLimit. */
  raiseRowLimit: () => void;
}

/** The row limit of a paginated list. It resets when resetKey changes. */
export function usePaging(resetKey?: string): Paging {
  const [state, setState] = useState({ resetKey, rowLimit: INITIAL_ROW_LIMIT });
  const rowLimit = state.resetKey === resetKey ? state.rowLimit : INITIAL_ROW_LIMIT;
  if (rowLimit !== state.rowLimit) setState({ resetKey, rowLimit });
  return { rowLimit, raiseRowLimit: () => setState({ resetKey, rowLimit: rowLimit * 2 }) };
}
