import { parse } from 'csv-parse/sync';

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

/** Spreadsheets choose the delimiter by locale. */
const DELIMITERS = [',', ';', '\t'];

/** Returns the form in which "Cover URL" and "coverUrl" are equal. */
export function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[\s"_-]/g, '');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('the text is not UTF-8. Save the file as "CSV UTF-8"', { cause });
  }
}

function findHeader(lines: string[], requiredHeading: string) {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) =>
      line.split(candidate).map(normalizeHeading).includes(requiredHeading),
    );
    if (delimiter) return { lineIndex, delimiter };
  }
  throw new Error(`no header row has a "${requiredHeading}" column`);
}

/** Returns the non-empty rows, starting with the first that has the cell `requiredHeading`. */
export function parseCsvTable(bytes: Uint8Array, requiredHeading: string): CsvRow[] {
  const lines = decodeText(bytes).split(/\r\n|\r|\n/);
  const { lineIndex, delimiter } = findHeader(lines, requiredHeading);
  // Title lines are blanked, not removed, so that line numbers stay those of the file.
  const text = lines.fill('', 0, lineIndex).join('\n');

  const rows: CsvRow[] = [];
  parse(text, {
    delimiter,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (cells, context) => {
      rows.push({ lineNumber: context.lines, cells });
      return null;
    },
  });
  return rows;
}
