import { preferencesChanged } from '@/features/settings/preferencesSlice';
import { chooseLanguage } from '@/lib/i18n/i18n';
import { commitChanges } from '@/lib/records/commitChanges';
import type { RecordChange } from '@/lib/records/types';
import { getLocalDate } from '@/lib/time/localDate';
import type { Services } from '@/services/Services';
import { createRuntime } from '@/shell/runtime';

import { buildDemoPlan } from './demoPlan';
import { addActivityLogs } from './addActivityLogs';
import { buildDemoSources } from './demoSources';
import { buildHistory } from './history';

export type SeedName = 'empty' | 'demo' | 'years';

const FIVE_YEARS_IN_DAYS = 1826;

/** Writes `changes` as a returning user's data: the welcome and today's overview count as seen. */
export async function writeSeed(services: Services, changes: RecordChange[]): Promise<void> {
  const { store, database, waitForHistory } = createRuntime(services);
  await waitForHistory();
  store.dispatch(
    preferencesChanged({ hasSeenWelcome: true, lastOverviewDate: getLocalDate(services.clock.getNow()) }),
  );
  store.dispatch(commitChanges(changes));
  await database.flush();
}

export function seedStorage(services: Services, name: SeedName): Promise<void> {
  if (name === 'empty') return writeSeed(services, []);
  const context = {
    nowMs: services.clock.getNow(),
    language: chooseLanguage(services.system.getLocale().languageCodes),
  };
  const plan =
    name === 'demo'
      ? [...buildDemoPlan(context), ...buildDemoSources(context, services.network.apiBaseUrl)]
      : buildHistory(context, FIVE_YEARS_IN_DAYS);
  return writeSeed(services, addActivityLogs(plan, context));
}
