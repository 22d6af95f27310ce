// The system clock.
const MINUTE_MS = 60000;

export const clock = {
  /** Returns the current time as a Date. */
  getTime: () => new Date(),

  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribe(listener) {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
