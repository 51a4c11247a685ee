.board {
  display: grid;
  grid-template-columns: repeat(4, minmax(184px, 1fr));
  gap: 8px;
  overflow-x: auto;
}

.column {
  container-type: inline-size;
  background: var(--mapire-surfaceMuted);
}

.card[data-open] {
  outline: 2px solid var(--mapire-primary);
  outline-offset: -1px;
}

.card:hover {
  border-color: var(--mapire-borderStrong);
}

/* Beside an open panel, the four columns fit only without the cards' pictures. */
@container (max-width: 230px) {
  .card .cardImage {
    display: none;
  }
}
