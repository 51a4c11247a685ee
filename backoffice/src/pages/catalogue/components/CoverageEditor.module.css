/* The margins cancel the page's padding, so the bar covers its foot while the list scrolls. */
.saveBar {
  position: sticky;
  bottom: 0;
  margin: 0 -24px -24px;
  padding: 16px 24px;
  background: var(--mapire-surface);
  border-top: 1px solid var(--mapire-border);
}
