// The space after the colon excludes times and URLs.
const LABELED_LINE_PATTERN = /^([^:]{1,20}): +(.+)$/;

interface SummaryLine {
  label: string | null;
  text: string;
}

/** Splits the AI's summary into `Label: text` lines. A line in another format has a null label. */
export function parseSummary(summary: string): SummaryLine[] {
  return summary
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => {
      const match = LABELED_LINE_PATTERN.exec(line);
      return { label: match?.[1] ?? null, text: match?.[2] ?? line };
    });
}
