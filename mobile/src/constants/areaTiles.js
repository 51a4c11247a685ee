/** The IconTile props of each notification group, so an area looks the same on every screen. */
export const AREA_TILES = {
  reports: { icon: 'megaphone', tone: 'orange' },
  orders: { icon: 'cube', tone: 'primary' },
  payments: { icon: 'wallet', tone: 'success' },
  instalments: { icon: 'calendar', tone: 'warning' },
  chat: { icon: 'chatbubbles', tone: 'info' },
};
