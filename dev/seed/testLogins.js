export const TEST_LOGINS = {
  citizen: {
    contact: '+584145550123',
    description: 'citizen with a history',
    profile: {
      fullName: 'María Rodríguez',
      nationalId: 'V12345678',
      state: 'VE-M',
      isIndigenous: false,
    },
  },
  neighbour: {
    contact: '+584245550177',
    description: 'second citizen',
    profile: {
      fullName: 'Luis Paredes',
      nationalId: 'V17654321',
      state: 'VE-A',
      isIndigenous: false,
    },
  },
  indigenous: {
    contact: '+584165550188',
    description: 'citizen with an indigenous profile',
    profile: {
      fullName: 'Yelitza Moraleda',
      nationalId: 'V20111222',
      state: 'VE-Y',
      isIndigenous: true,
      indigenousPeople: 'Warao',
      community: 'Nabasanuka',
    },
  },
  newcomer: {
    contact: '+584125550199',
    description: 'citizen with no activity',
    profile: {
      fullName: "María de los Ángeles Núñez Güipe D'Alessandro",
      nationalId: 'E81234567',
      state: 'VE-V',
      isIndigenous: false,
    },
  },
  operator: {
    contact: 'operador@mapire.test',
    description: 'report operator',
    roles: ['operator'],
  },
  catalogueAdmin: {
    contact: 'catalogo@mapire.test',
    description: 'catalogue admin',
    roles: ['catalogue_admin'],
  },
  contentAdmin: {
    contact: 'contenido@mapire.test',
    description: 'content admin',
    roles: ['content_admin'],
  },
  admin: { contact: 'admin@mapire.test', description: 'admin', roles: ['admin'] },
};
