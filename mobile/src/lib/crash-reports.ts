import { Refusal } from '@bringsel/core';
import { isStorageFull } from './describe-error';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** Loaded only when there is a DSN to report to. */
const loadSentry = () => import('@sentry/react-native');

export function startCrashReports() {
  if (!dsn) return;
  // Breadcrumbs would hold tile addresses, which tell where someone is. The last flag is for the native SDKs.
  const options = { dsn, sendDefaultPii: false, maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false };
  void loadSentry().then((sentry) => sentry.init({ ...options, beforeSend: scrubReport }));
}

/** Reports what nobody expected. A refusal or a full disk is for the user to hear of, not for us. */
export function reportFault(error: unknown) {
  if (error instanceof Refusal || isStorageFull(error)) return;
  console.error(error);
  if (dsn) void loadSentry().then((sentry) => sentry.captureException(error));
}

type Report = { message?: string; exception?: { values?: { value?: string }[] } };

const ADDRESS_SECRET_OR_FIGURE = /\w+:\/\/\S+|[\w-]{32,}|\d[\d.,]{3,}/g;
const scrubText = (text?: string) => text?.replace(ADDRESS_SECRET_OR_FIGURE, '…');

/** Keeps the stack and drops whatever could hold a position or a token. */
export function scrubReport<Event extends Report>(event: Event): Event {
  const values = event.exception?.values?.map((thrown) => ({ ...thrown, value: scrubText(thrown.value) }));
  const dropped = {
    request: undefined,
    user: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    transaction: undefined,
  };
  return { ...event, ...dropped, message: scrubText(event.message), exception: values && { values } };
}
