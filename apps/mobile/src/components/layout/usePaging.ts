import { useState } from "react";

const PAGE_ROW_COUNT = 60;

export interface Paging {
  rowLimit: number;
  showNextPage: () => void;
}

/** How many rows of a long list to load. It returns to one page when resetKey changes. */
export function usePaging(resetKey?: string): Paging {
  const [state, setState] = useState({ resetKey, pageCount: 1 });
  const pageCount = state.resetKey === resetKey ? state.pageCount : 1;
  return {
    rowLimit: pageCount * PAGE_ROW_COUNT,
    showNextPage: () => setState({ resetKey, pageCount: pageCount * 2 }),
  };
}
