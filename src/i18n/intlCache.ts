// Constructing an Intl formatter costs far more than using one, so each is built once.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateTimeFormats: Record<string, Intl.DateTimeFormat> = {};

// With the default matcher, Hermes on Android formats an unlisted tag such as
// ja-US in the phone's language. `lookup` drops the region instead.
const localeMatcher = 'lookup';

type DateTimeOptions = Intl.DateTimeFormatOptions & {
  hourCycle?: 'h12' | 'h23';
};

export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  numberFormats[cacheKey] ??= new Intl.NumberFormat(locale, {
    ...options,
    localeMatcher,
  });
  return numberFormats[cacheKey];
}

/** Formats the local date or time of `instant`, in the Gregorian calendar. */
export function formatInstant(
  instant: Date,
  locale: string,
  options: DateTimeOptions,
): string {
  // A formatter keeps the time zone that it was built in. It is therefore built
  // in UTC, and the current offset is applied here.
  const cacheKey = locale + JSON.stringify(options);
  dateTimeFormats[cacheKey] ??= new Intl.DateTimeFormat(
    `${locale}-u-ca-gregory`,
    { ...options, localeMatcher, timeZone: 'UTC' },
  );
  const offsetMs = instant.getTimezoneOffset() * 60_000;
  return dateTimeFormats[cacheKey].format(instant.getTime() - offsetMs);
}
