import { IconTile } from '../../../components/NamedIcon.jsx';
import { TitleCell } from '../../../components/TitleCell.jsx';

/** The first cell of a row. `problem` is a result of `getProblem`. */
export function ProblemCell({ problem: { icon, tone, label }, subtitle }) {
  return (
    <TitleCell leading={<IconTile icon={icon} tone={tone} />} title={label} subtitle={subtitle} />
  );
}
