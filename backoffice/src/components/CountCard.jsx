import { useCount } from '../hooks/useCount.js';
import { formatCount } from '../utils/formatCount.js';
import { StatCard } from './StatCard.jsx';

/** A StatCard that shows how many documents the query `definition` matches. */
export function CountCard({ label, definition }) {
  const count = useCount(definition);
  return <StatCard label={label} value={count === undefined ? undefined : formatCount(count)} />;
}
