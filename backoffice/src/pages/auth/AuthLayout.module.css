.layout {
  display: grid;
  grid-template-columns: 5fr 6fr;
  min-height: 100dvh;
  background: var(--mapire-surface);
}

.brand {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding: 64px;
  color: var(--mapire-brand-white);
  background: linear-gradient(
    135deg,
    var(--mapire-brand-gradientStart),
    var(--mapire-brand-gradientEnd)
  );
}

.brand::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: url('../../assets/weave.svg');
  mask-image: linear-gradient(to bottom left, black 20%, transparent 75%);
}

@media (max-width: 62em) {
  .layout {
    grid-template: auto 1fr / 100%;
  }

  .brand {
    padding: 24px;
  }
}
