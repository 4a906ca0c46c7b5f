import type { KeyValueStorage } from '@/services/storage';

import type { FakeClock } from './clock';
import type { FakeNetwork } from './network';
import type { FakeSystem } from './system';

/** The basic fakes, on which the others can build. */
export interface FakeEnvironment {
  clock: FakeClock;
  storage: KeyValueStorage;
  system: FakeSystem;
  network: FakeNetwork;
}
