import { captureException, init } from '@sentry/react-native';

// URLs and file paths hold user IDs; runs of digits can be a phone, a cédula, a card or a position.
const PERSONAL_DATA_PATTERN = /\S+@\S+|\w+:\/\/\S+|\d[\d .,-]{3,}\d/g;

function redactText(text) {
  return text?.replace(PERSONAL_DATA_PATTERN, '[redacted]');
}

function removePersonalData({ user, request, extra, ...event }) {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  const { name, ...device } = event.contexts?.device ?? {};
  return {
    ...event,
    message: redactText(event.message),
    exception: values && { values },
    contexts: { ...event.contexts, device },
  };
}

/** Starts Sentry and returns `reportError`. Without `dsn`, or offline, it reports nothing and never throws. */
export function startCrashReporting(dsn) {
  // Breadcrumbs would record tapped labels, console output and request URLs.
  if (dsn) init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });

  return function reportError(error) {
    captureException(error);
  };
}
