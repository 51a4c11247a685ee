import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useReconnectCount } from '../context/NetworkContext';
import { Photo } from './Photo';

jest.mock('../context/NetworkContext', () => ({ useReconnectCount: jest.fn(() => 0) }));

test('a photo that failed loads again after a reconnect', () => {
  render(<Photo uri="file:///photo.jpg" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  useReconnectCount.mockReturnValue(1);
  screen.rerender(<Photo uri="file:///photo.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe('file:///photo.jpg');
});
