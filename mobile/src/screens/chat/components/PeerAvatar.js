import { Avatar } from '../../../components/Avatar';

const TONES = ['primary', 'info', 'pink', 'success', 'orange', 'warning'];

/** An avatar whose tone follows from the name. `fullName` is null for a deleted account. */
export function PeerAvatar({ fullName, size }) {
  if (!fullName) return <Avatar fullName="?" tone="neutral" size={size} />;
  const hash = [...fullName].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return <Avatar fullName={fullName} tone={TONES[hash % TONES.length]} size={size} />;
}
