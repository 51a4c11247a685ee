import { SummaryRow } from '../SummaryRow';

/** Renders the summary rows that `@mapire/domain/orders` lists. */
export function SummaryRows({ rows }) {
  return rows.map((row) => <SummaryRow key={row.label} {...row} />);
}
