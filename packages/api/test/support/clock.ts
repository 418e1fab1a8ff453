export const START_OF_TESTS = '2026-03-01T10:00:00.000Z';

/** Moves only when told to, but for a millisecond a reading, which keeps records in order. */
export class TestClock {
  private ms = Date.parse(START_OF_TESTS);

  now() {
    return new Date(this.ms++);
  }

  /** Takes an instant, or a day, which means 10:00 UTC. */
  set(when: string) {
    this.ms = Date.parse(when.includes('T') ? when : `${when}T10:00:00Z`);
  }

  advance({ days = 0, minutes = 0, seconds = 0 }) {
    this.ms += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
  }
}
