import type { Runtime } from '@/shell/runtime';
import type { FakeServices } from '@dev/fakes/createFakeServices';

declare global {
  interface Window {
    /** Lets Playwright and the browser console drive the fakes. */
    kadran: Runtime & { services: FakeServices };
  }
}
