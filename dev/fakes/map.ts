import { createElement } from 'react';

import type { MapProvider, RouteMapProps } from '@/services/map';

import type { FakeEnvironment } from './environment';

function RouteMap(props: RouteMapProps) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Node tests load this module without React Native
  const { FakeRouteMap } = require('./FakeRouteMap') as typeof import('./FakeRouteMap');
  return createElement(FakeRouteMap, props);
}

export function createFakeMapProvider(_environment: FakeEnvironment): MapProvider {
  return { RouteMap };
}
