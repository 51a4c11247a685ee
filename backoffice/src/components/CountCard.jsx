import { defineCount } from '../api/firestore.js';
import { useAggregates } from '../hooks/useAggregates.js';
import { formatCount } from '../utils/formatCount.js';
import { StatCard } from './StatCard.jsx';

/** A StatCard that shows how many documents the query `definition` matches. */
export function CountCard({ label, definition }) {
  const aggregates = useAggregates(defineCount(definition));
  return <StatCard label={label} value={aggregates && formatCount(aggregates.count)} />;
}
