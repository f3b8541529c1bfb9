/** Coordinates are in points from the top left of the page. */
export type TextRun = {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontId: string;
  /** Set for text at an angle to the rest of its page, such as a watermark. */
  isRotated?: boolean;
};

export type TextStyle = Pick<TextRun, 'fontSize' | 'fontId'>;

/** Runs on one baseline with no wide gap between them. `fontId` is that of the first run. */
export type Cell = TextRun & {
  /** The words before the first change of font or run of spaces, or else all of `text`. */
  firstSpanText: string;
};

export type Extent = { left: number; right: number };

/** One row of a region. `text` joins the cells and the other `TextRun` fields cover them. */
export type Line = TextRun & { cells: Cell[]; pageIndex: number; region: Extent };

/** A rectangle of a page that reads from top to bottom: a column, or a full-width band. */
export type Region = Extent & { lines: Line[]; isColumn: boolean };
