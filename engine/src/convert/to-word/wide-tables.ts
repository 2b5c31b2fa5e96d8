import type { Table } from '../flow/model';

/** Word calls a file damaged if one of its tables has more. */
const MAX_COLUMNS = 63;

export function partsThatWordTakes({ columnEdges, rows }: Table): Table[] {
  return Array.from({ length: Math.ceil((columnEdges.length - 1) / MAX_COLUMNS) }, (_, part) => {
    const [first, end] = [part * MAX_COLUMNS, (part + 1) * MAX_COLUMNS];
    const shift = (columnEdges[first] ?? 0) - (columnEdges[0] ?? 0);
    return {
      kind: 'table',
      columnEdges: columnEdges.slice(first, end + 1).map((edge) => edge - shift),
      rows: rows.map((row) => ({
        ...row,
        cells: row.cells
          .filter(({ column }) => column >= first && column < end)
          .map((cell) => ({
            ...cell,
            column: cell.column - first,
            columnSpan: Math.min(cell.columnSpan, end - cell.column),
          })),
      })),
    };
  });
}
