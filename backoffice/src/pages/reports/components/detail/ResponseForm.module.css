/* Stays in view over a long history. The negative offsets cancel the padding of the panel. */
.form {
  position: sticky;
  bottom: -24px;
  margin: auto -24px -24px;
  padding: 12px 24px 24px;
  background: var(--mapire-surface);
  border-top: 1px solid var(--mapire-border);
}
