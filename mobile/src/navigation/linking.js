import { idSchema } from '@mapire/domain/schemas';
import { findFocusedRoute, getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]),
  );
}

const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: mapPathsByName(TAB_ROUTES) }, ...mapPathsByName(STACK_ROUTES) },
};

// Any app can send a link, and its parameters become Firestore paths, so each must be an ID.
function parseDeepLink(path) {
  const state = getStateFromPath(path, config);
  const params = Object.values((state && findFocusedRoute(state).params) ?? {});
  return params.every((value) => idSchema.safeParse(value).success) ? state : undefined;
}

export const linking = { prefixes: [createURL('/')], config, getStateFromPath: parseDeepLink };

/** Opens `path`, such as "/reports/abc". An unknown path is ignored. */
export function openDeepLink(navigationRef, path) {
  const state = parseDeepLink(path);
  if (state) navigationRef.dispatch(getActionFromState(state, config));
}

export function isDeepLinkOnScreen(navigationRef, path) {
  const state = parseDeepLink(path);
  if (!state) return false;
  const { name, params = {} } = findFocusedRoute(state);
  const currentRoute = navigationRef.getCurrentRoute();
  return (
    currentRoute?.name === name &&
    Object.keys(params).every((key) => currentRoute.params?.[key] === params[key])
  );
}
