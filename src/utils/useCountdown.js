import { useEffect, useState } from "react";

const TICK_MS = 1000;

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const updateElapsed = () => setElapsedSeconds(Math.round((Date.now() - startedAt) / 1000));
    const interval = setInterval(updateElapsed, TICK_MS);
    return () => clearInterval(interval);
  }, [startedAt, isRunning]);

  function restartCountdown() {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0), restartCountdown };
}
