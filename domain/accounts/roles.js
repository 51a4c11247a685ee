export const ROLE_LABELS = {
  operator: 'Atención de reportes',
  catalogue_admin: 'Catálogo',
  content_admin: 'Contenido',
  admin: 'Administración',
};

export const ROLES = Object.keys(ROLE_LABELS);

/** An admin holds every role. */
export function hasRole(roles, requiredRole) {
  return roles.includes(requiredRole) || roles.includes('admin');
}
