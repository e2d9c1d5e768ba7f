import { formatInstant, toInstantMs, toLocalDate } from "@faunaday/shared/time/time";

export const DEMO_TIMEZONE = "Europe/London";

// The workers inherit the variable, so scenes are the same at any hour of a run.
process.env.FAUNADAY_DEMO_TIME ??= formatInstant(
  toInstantMs(toLocalDate(Date.now(), DEMO_TIMEZONE), "09:50", DEMO_TIMEZONE),
);

/** The instant for which the demo data is seeded, and at which a scene's clock starts. */
export const DEMO_TIME = process.env.FAUNADAY_DEMO_TIME;
