.page {
  display: flex;
  align-items: flex-start;
}

.content {
  flex: 1;
  min-width: 0;
  padding: 24px;
}

.panel {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 400px;
  max-width: 100%;
  height: 100dvh;
  padding: 24px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  background: var(--mapire-surface);
  border-left: 1px solid var(--mapire-border);
  outline: none;
}

.panel > * {
  flex-shrink: 0;
}

.closeButton {
  position: absolute;
  top: 24px;
  right: 16px;
}

/* The negative offsets cancel the padding of the panel. */
.panelFooter {
  position: sticky;
  bottom: -24px;
  margin: auto -24px -24px;
  padding: 16px 24px;
  background: var(--mapire-surface);
  border-top: 1px solid var(--mapire-border);
}

@media (max-width: 75em) {
  .panel {
    position: fixed;
    right: 0;
    z-index: 150;
    box-shadow: var(--mantine-shadow-xl);
  }
}
