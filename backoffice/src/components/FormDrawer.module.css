.content {
  display: flex;
  flex-direction: column;
}

.header {
  padding: 16px 16px 16px 24px;
  border-bottom: 1px solid var(--mapire-border);
}

.title {
  font-size: var(--mantine-h2-font-size);
  font-weight: var(--mantine-h2-font-weight);
}

.body {
  flex: 1;
  min-height: 0;
  padding: 0;
}

.form {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.fields {
  flex: 1;
  padding: 16px 24px 24px;
  overflow-y: auto;
}

.fields > * {
  flex-shrink: 0;
}

.footer {
  padding: 16px 24px;
  border-top: 1px solid var(--mapire-border);
}
