import { useTranslation } from 'react-i18next';
import { IoChevronDown } from 'react-icons/io5';
import classes from './FilterPill.module.css';

/** Shows a clearable Mantine input `component` as a pill, which is filled while `isActive`. */
export function FilterPill({ component: Input, label, isActive, clearable = true, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      radius="xl"
      classNames={classes}
      mod={{ active: isActive }}
      rightSection={<IoChevronDown aria-hidden size={16} />}
      rightSectionPointerEvents="none"
      clearable={clearable}
      clearSectionMode={isActive && clearable ? 'clear' : 'rightSection'}
      clearButtonProps={{ 'aria-label': t('common.clearFilter', { label }), 'aria-hidden': false }}
      {...inputProps}
    />
  );
}
