.content {
  display: flex;
  flex-direction: column;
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
