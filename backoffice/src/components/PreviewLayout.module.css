.columns {
  display: grid;
  gap: 24px;
  align-items: start;
}

.preview {
  overflow: hidden;
  overflow-wrap: anywhere;
  background: var(--mapire-background);
}

@media (min-width: 62em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
  }

  .sidebar {
    position: sticky;
    top: 0;
  }
}
