import { posix } from 'node:path';
import { httpsUrlSchema } from '@tactwell/core/api';
import { cleanText } from '../cleanText.ts';
import { groupBy } from '../groupBy.ts';
import { normalizeHeading, parseCsvTable, type CsvRow } from './csvTable.ts';

const TEXT_COLUMNS = ['file', 'title', 'artist', 'album'] as const;
const URL_COLUMNS = ['coverUrl', 'appleMusic', 'shazam', 'youtube'] as const;
const COLUMNS = [...TEXT_COLUMNS, ...URL_COLUMNS];

type Column = (typeof COLUMNS)[number];

/** The non-blank cells of a file's row. */
export type DetailOverrides = Partial<Record<Exclude<Column, 'file'>, string>>;

type ReportWarning = (row: CsvRow, message: string) => void;

/** Returns the form in which a typed path equals the file system's. */
function normalizePath(path: string): string {
  return posix.normalize(path.replaceAll('\\', '/')).normalize('NFC').toLowerCase();
}

function readColumns(header: CsvRow, reportWarning: ReportWarning): (Column | undefined)[] {
  const columns = header.cells.map((heading) => {
    const column = COLUMNS.find((name) => name.toLowerCase() === normalizeHeading(heading));
    if (heading && !column) {
      reportWarning(header, `ignored the column "${heading}". Columns: ${COLUMNS.join(', ')}`);
    }
    return column;
  });

  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new Error(`the column "${repeated}" appears twice`);
  return columns;
}

function readOverrides(row: CsvRow, columns: (Column | undefined)[], reportWarning: ReportWarning) {
  const overrides: DetailOverrides = {};
  columns.forEach((column, index) => {
    const value = cleanText(row.cells[index]);
    if (!column || column === 'file' || !value) return;

    const isUrlColumn = URL_COLUMNS.some((name) => name === column);
    if (isUrlColumn && !httpsUrlSchema.safeParse(value).success) {
      reportWarning(row, `ignored the ${column} "${value}", which is not an https:// address`);
    } else {
      overrides[column] = value;
    }
  });
  return overrides;
}

/**
 * Reads a `catalog.csv` that describes some of `audioFiles`. An unusable row or cell is left out
 * with a warning, and an unreadable table throws.
 */
export function parseCatalogCsv(bytes: Uint8Array, audioFiles: string[]) {
  const overridesByFile = new Map<string, DetailOverrides>();
  const warnings: string[] = [];
  const reportWarning: ReportWarning = (row, message) => {
    warnings.push(`line ${row.lineNumber}: ${message}`);
  };

  const [header, ...rows] = parseCsvTable(bytes, 'file');
  const columns = header ? readColumns(header, reportWarning) : [];
  const filesByNormalizedPath = groupBy(audioFiles, normalizePath);

  for (const row of rows) {
    const path = row.cells[columns.indexOf('file')]?.trim() ?? '';
    const matchingFiles = filesByNormalizedPath.get(normalizePath(path)) ?? [];
    const file = matchingFiles.includes(path) ? path : matchingFiles[0];

    if (!file) {
      reportWarning(row, `ignored the row, because the folder has no audio file "${path}"`);
    } else if (overridesByFile.has(file)) {
      reportWarning(row, `ignored the row, because an earlier one describes "${path}"`);
    } else if (row.cells.slice(columns.length).some(Boolean)) {
      reportWarning(row, 'ignored the row, because it has more cells than the header');
    } else {
      overridesByFile.set(file, readOverrides(row, columns, reportWarning));
    }
  }
  return { overridesByFile, warnings };
}
