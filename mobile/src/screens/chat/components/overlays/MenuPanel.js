import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { SheetPanel } from '../../../../components/Sheet';

/** A sheet of `actions`: `{ isShown, icon, tone, title, onPress }`. Choosing one closes it first. */
export function MenuPanel({ title, actions, onClose, children }) {
  const renderAction = ({ icon, tone, title: actionTitle, onPress }) => (
    <ListRow
      key={actionTitle}
      icon={icon}
      tone={tone}
      title={actionTitle}
      trailing={false}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );

  return (
    <SheetPanel onClose={onClose} title={title}>
      {children}
      <RowGroup>{actions.filter(({ isShown }) => isShown).map(renderAction)}</RowGroup>
    </SheetPanel>
  );
}
