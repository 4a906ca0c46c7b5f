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

/** Like `items.map(transform)`, but yields to the event loop between time slices. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const timeSlicer = createTimeSlicer();
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
  }
  return results;
}
