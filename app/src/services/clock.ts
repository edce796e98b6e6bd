const TICK_INTERVAL_MS = 10_000;
// The `Date` header has a resolution of one second and arrives after the network latency.
const SKEW_TOLERANCE_MS = 5_000;

const listeners = new Set<() => void>();
let serverOffsetMs = 0;
let tickTime: number | null = null;
let timer: ReturnType<typeof setInterval> | undefined;

/** The current time by the server's clock, in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + serverOffsetMs;
}

function emitTick(): void {
  tickTime = getServerTime();
  listeners.forEach((listener) => listener());
}

/** Corrects the clock to `serverTime` (epoch milliseconds), which an API reply has just reported. */
export function syncClock(serverTime: number): void {
  if (Math.abs(serverTime - getServerTime()) > SKEW_TOLERANCE_MS) {
    serverOffsetMs = serverTime - Date.now();
    emitTick();
  }
}

/** The server time at the latest tick: a value that is stable between ticks. */
export function getTickTime(): number {
  if (tickTime === null || Math.abs(getServerTime() - tickTime) > TICK_INTERVAL_MS) {
    tickTime = getServerTime();
  }
  return tickTime;
}

/** All listeners share one timer, which runs only while there is a listener. */
export function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(emitTick, TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}
