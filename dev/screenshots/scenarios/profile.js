import { clickButton } from '../../browser/pageActions.js';

export const scenarios = [
  {
    name: 'profile',
    login: 'newcomer',
    path: '/profile',
    isMain: true,
    expectedText: 'Apariencia',
  },
  { name: 'profile-indigenous', login: 'indigenous', path: '/profile', expectedText: 'Warao' },
  {
    name: 'profile-sign-out',
    login: 'citizen',
    path: '/profile',
    expectedText: '¿Cerrar sesión?',
    prepare: ({ page }) => clickButton(page, 'Cerrar sesión'),
  },
];
