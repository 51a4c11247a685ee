.board {
  display: grid;
  grid-template-columns: repeat(4, minmax(240px, 1fr));
  align-items: start;
  gap: 12px;
  overflow-x: auto;
}

.column {
  background: var(--mapire-surfaceMuted);
}

.card[data-open] {
  outline: 2px solid var(--mapire-primary);
  outline-offset: -1px;
}

.card:hover {
  border-color: var(--mapire-borderStrong);
}
