@import '@fontsource/figtree/400.css';
@import '@fontsource/figtree/600.css';
@import '@fontsource/figtree/700.css';
@import '@fontsource/figtree/800.css';
@import '@mantine/core/styles.layer.css';
@import '@mantine/dates/styles.layer.css';
@import '@mantine/charts/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import 'mantine-datatable/styles.layer.css';

body {
  background: var(--mapire-background);
}

.mantine-datatable th {
  color: var(--mapire-textSecondary);
  font-weight: 600;
}

.mantine-Badge-root {
  min-width: max-content;
}

/* Mantine's own borders fall short of 3:1. `:where` lets a component's class override this. */
:where(.mantine-Input-wrapper[data-variant='default']:not([data-error])) {
  --input-bd: var(--mapire-borderStrong);
}

.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  background: var(--mapire-borderStrong);
}

.mantine-Checkbox-input:not(:checked) {
  border-color: var(--mapire-borderStrong);
}
