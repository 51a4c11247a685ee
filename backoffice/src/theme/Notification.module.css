/* Filled, so that it stands out from the white table under it. */
.root {
  padding: 12px 12px 12px 16px;
  background: var(--notification-color);
}

.root::before {
  display: none;
}

.title,
.description,
.closeButton {
  color: var(--mapire-onPrimary);
}

.closeButton:hover {
  background: var(--mapire-brand-surfaceOnBrand);
}
