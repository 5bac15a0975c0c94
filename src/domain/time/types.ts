/** Epoch milliseconds. */
export type Instant = number;

/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

/** An IANA time zone name. */
export type TimeZone = string;
