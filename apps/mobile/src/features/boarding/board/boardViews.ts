export const BOARD_VIEWS = ["day", "planner", "round"] as const;

export type BoardView = (typeof BOARD_VIEWS)[number];

export interface BoardViewProps {
  date: string;
  /** The width that the view fills. */
  width: number;
  /** The stay in the detail pane. */
  selectedStayId?: string;
  /** undefined selects today. */
  onSelectDate: (date: string | undefined) => void;
  onOpenStay: (stayId: string) => void;
}
