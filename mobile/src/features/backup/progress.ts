import { createTimeSlicer } from '@/lib/timeSlicer';

/** `progress` is from 0 to 1 in steps of 0.01, so that it causes at most 100 renders. */
export type ProgressListener = (progress: number) => void;

/** Processes `values` in order, in time slices, and reports the progress between the slices. */
export async function processInSlices<Value>(
  values: Value[],
  processValue: (value: Value) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  const timeSlicer = createTimeSlicer();
  onProgress?.(0);
  for (const [index, value] of values.entries()) {
    await processValue(value);
    if (!timeSlicer.isSliceExpired()) continue;
    onProgress?.(Math.floor((100 * (index + 1)) / values.length) / 100);
    await timeSlicer.yieldToEventLoop();
  }
  onProgress?.(1);
}
