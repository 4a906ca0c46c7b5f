/** Half of a frame at 60 Hz. */
const SLICE_MS = 8;

/** Splits long synchronous work into time slices, between which timers, touches and rendering run. */
export function createTimeSlicer() {
  let deadlineMs = performance.now() + SLICE_MS;
  return {
    isSliceExpired: () => performance.now() >= deadlineMs,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadlineMs = performance.now() + SLICE_MS;
    },
  };
}
