import { Switch } from '@mantine/core';
import { FormField } from './FormField.jsx';

function BooleanSwitch({ value, onChange, ...props }) {
  return <Switch checked={value} onChange={(event) => onChange(event.target.checked)} {...props} />;
}

/** A FormField for a boolean. */
export function SwitchField(props) {
  return <FormField component={BooleanSwitch} {...props} />;
}
