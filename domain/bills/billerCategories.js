export const BILLER_CATEGORIES = {
  electricity: { label: 'Electricidad', icon: 'flash', tone: 'warning' },
  water: { label: 'Agua', icon: 'water', tone: 'info' },
  gas: { label: 'Gas', icon: 'flame', tone: 'orange' },
  phone: { label: 'Telefonía', icon: 'call', tone: 'primary' },
  internet: { label: 'Internet', icon: 'wifi', tone: 'primary' },
  television: { label: 'Televisión', icon: 'tv', tone: 'pink' },
  waste: { label: 'Aseo urbano', icon: 'leaf', tone: 'success' },
};
