/** The only source of the time: queries take it as a parameter and never call `now()`. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
