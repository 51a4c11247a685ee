import { once } from 'node:events';
import { LOOPBACK_HOST } from '../../../dev/environment.js';

const networksByHost = new Map();

function buildTerminationUrl(channelRequestUrl) {
  const { origin, pathname, searchParams } = new URL(channelRequestUrl);
  return `${origin}${pathname}?VER=8&SID=${searchParams.get('SID')}&RID=1&TYPE=terminate`;
}

/**
 * One phone's connection. The phone addresses the emulators by a host name of its own, which
 * `fetchFromPhone` maps to loopback, so each phone's traffic can be cut separately.
 */
export function createPhoneNetwork() {
  const listeners = { connectivity: new Set(), appState: new Set() };
  const channelUrls = new Set();
  let isOnline = true;
  let connection = new AbortController();
  let interceptor = null;

  function addListener(kind, listener) {
    listeners[kind].add(listener);
    return () => listeners[kind].delete(listener);
  }

  function dropConnections() {
    connection.abort();
    connection = new AbortController();
    // The emulator would keep running an abandoned channel's queries on every later write.
    const terminations = [...channelUrls].map((url) => globalThis.nodeFetch(url));
    channelUrls.clear();
    return Promise.allSettled(terminations);
  }

  function sendRequest(url, options) {
    if (!isOnline) throw new TypeError('Network request failed');
    if (url.includes('/Listen/channel') && url.includes('SID='))
      channelUrls.add(buildTerminationUrl(url));
    const signal = AbortSignal.any([connection.signal, options.signal].filter(Boolean));
    const forwardRequest = () => globalThis.nodeFetch(url, { ...options, signal });
    if (!interceptor) return forwardRequest();
    const abortError = once(signal, 'abort').then(() => signal.throwIfAborted());
    return Promise.race([interceptor({ url, body: options.body, forwardRequest }), abortError]);
  }

  return {
    /** The app's `device.network`. */
    deviceModule: {
      subscribeToConnectivity(listener) {
        listener({ isOnline });
        return addListener('connectivity', listener);
      },
      subscribeToAppState: (listener) => addListener('appState', listener),
    },
    /** Routes `host` through this network until the returned function is called. */
    attachHost(host) {
      networksByHost.set(host, sendRequest);
      return () => {
        networksByHost.delete(host);
        dropConnections();
      };
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) dropConnections();
      listeners.connectivity.forEach((listener) => listener({ isOnline }));
    },
    setForeground(isForeground) {
      listeners.appState.forEach((listener) => listener({ isForeground }));
    },
    /** `handleRequest({ url, body, forwardRequest })` answers each request. Null removes it. */
    intercept(handleRequest) {
      interceptor = handleRequest;
    },
    /** Stops Firestore's snapshots. Function calls still get their replies. */
    stallListeners() {
      interceptor = stallRequests('/Listen/channel');
      return dropConnections();
    },
  };
}

/** The global `fetch` of the app tests. It reaches loopback only. */
export async function fetchFromPhone(input, options = {}) {
  const url = String(input);
  const { hostname } = new URL(url);
  if (hostname === LOOPBACK_HOST) return globalThis.nodeFetch(url, options);

  const sendRequest = networksByHost.get(hostname);
  if (!sendRequest) throw new TypeError('Network request failed');
  return sendRequest(url.replace(hostname, LOOPBACK_HOST), options);
}

/** An interceptor: requests whose URL contains `urlPart` get no answer. */
export function stallRequests(urlPart = '') {
  return ({ url, forwardRequest }) =>
    url.includes(urlPart) ? new Promise(() => {}) : forwardRequest();
}

/** An interceptor: requests whose URL contains `urlPart` reach the server, and the reply is lost. */
export function dropReplies(urlPart, onDrop) {
  return async ({ url, forwardRequest }) => {
    const response = await forwardRequest();
    if (!url.includes(urlPart)) return response;
    onDrop?.();
    throw new TypeError('Network request failed');
  };
}
