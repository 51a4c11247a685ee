.wrapper {
  --pill-color: var(--mapire-text);
  --input-bd: var(--mapire-border);
  --input-color: var(--pill-color);
  --input-placeholder-color: var(--pill-color);
  --input-section-color: var(--pill-color);
}

.root[data-active] .wrapper {
  --pill-color: var(--mapire-onPrimary);
  --input-bg: var(--mapire-primary);
  --input-bd: var(--mapire-primary);
}

.wrapper[data-disabled] {
  --pill-color: var(--mapire-textSecondary);
}

.input {
  field-sizing: content;
  width: auto;
  max-width: 240px;
  padding-left: 14px;
  font-weight: 600;
  text-overflow: ellipsis;
}

.input:focus-visible {
  outline: 2px solid var(--mapire-primary);
  outline-offset: 1px;
}

.section :is(button, svg) {
  color: var(--pill-color);
  background: none;
}
