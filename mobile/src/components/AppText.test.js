import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test('an amount stays on the line of its currency', () => {
  render(<AppText>Pagas Bs. 950,00 hoy</AppText>);
  expect(screen.root.props.children).toBe('Pagas Bs.\u00a0950,00 hoy');
});

test('selectable text keeps its ordinary spaces', () => {
  render(<AppText selectable>Pagas Bs. 950,00 hoy</AppText>);
  expect(screen.root.props.children).toBe('Pagas Bs. 950,00 hoy');
});

test.each(['Bs. 12.345.678,90', 'Telecomunicaciones'])('%p shrinks to fit one line', (text) => {
  render(<AppText>{text}</AppText>);
  expect(screen.root.props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
});

test('a sentence with a long amount can wrap', () => {
  render(<AppText>Bs. 12.345.678,90 en 6 cuotas</AppText>);
  expect(screen.root.props.numberOfLines).toBeUndefined();
});
