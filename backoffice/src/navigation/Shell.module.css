.chrome {
  padding: 12px;
  color: var(--mapire-brand-textOnBrand);
  background: var(--mapire-brand-dark);
}

.links {
  flex: 1;
  overflow-y: auto;
  scrollbar-color: var(--mapire-brand-surfaceOnBrand) transparent;
}

.group + .group {
  margin-top: 6px;
  padding-top: 6px;
  border-top: 1px solid var(--mapire-brand-surfaceOnBrand);
}

.link {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 6px 12px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  color: inherit;
  text-decoration: none;
  border-radius: var(--mantine-radius-md);
}

.link:hover {
  background: var(--mapire-brand-surfaceOnBrand);
}

.link:focus-visible {
  outline: 2px solid var(--mapire-onPrimary);
  outline-offset: -2px;
}

.link[aria-current='page'] {
  color: var(--mapire-onPrimary);
  background: var(--mapire-primary);
}
