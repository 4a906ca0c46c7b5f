import type { PhoneCalendar } from '@/services/calendars';
import type { AppThunk } from '@/shell/store';

import { hashText } from './hashText';
import { joinLabels } from './labels';
import { refreshSources } from './refreshSources';
import { chooseColor, cleanName } from './sourceRecords';
import { phoneCalendarsChanged } from './sourcesSlice';
import type { PhoneCalendars } from './types';

type PhoneSource = PhoneCalendars['sources'][number];

/** Adds the account where titles are equal, since each account has its own "Calendar" or "Birthdays". */
function getCalendarName({ id, title, accountName }: PhoneCalendar, calendars: PhoneCalendar[]): string {
  const isAmbiguous = !title || calendars.some((other) => other.id !== id && other.title === title);
  return cleanName(joinLabels(title, isAmbiguous && accountName));
}

/** Keeps the colour and visibility of the known calendars. A new calendar starts visible. */
function mergeCalendars(knownSources: PhoneSource[], calendars: PhoneCalendar[]): PhoneSource[] {
  const sources: PhoneSource[] = [];
  for (const calendar of calendars) {
    const { id } = calendar;
    const known = knownSources.find(({ ref }) => ref === id);
    sources.push({
      id: `device-${hashText(id)}`,
      type: 'device',
      ref: id,
      name: getCalendarName(calendar, calendars),
      color: known?.color ?? chooseColor([...knownSources, ...sources], 'violet'),
      isVisible: known?.isVisible ?? true,
    });
  }
  return sources;
}

/** Rereads the permission, the calendars and their events, all of which can change outside the app. */
export function refreshPhoneCalendars(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const getPhoneCalendars = () => getState().sources.phoneCalendars;
    if (getPhoneCalendars().access === 'off') return;
    const isGranted = await services.calendars.hasPermission();
    // If the list is unreadable, the known calendars remain and each reports its own read error.
    const calendars = isGranted ? await services.calendars.listCalendars().catch(() => null) : null;

    const { access, sources } = getPhoneCalendars();
    if (access === 'off') return;
    dispatch(
      phoneCalendarsChanged({
        access: isGranted ? 'granted' : 'denied',
        sources: calendars ? mergeCalendars(sources, calendars) : sources,
      }),
    );
    await dispatch(refreshSources(({ type }) => type === 'device'));
  };
}

/** Switching on asks for the permission. */
export function setPhoneCalendarsEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (!isEnabled) return void dispatch(phoneCalendarsChanged({ access: 'off' }));
    const isGranted = await services.calendars.requestPermission();
    dispatch(phoneCalendarsChanged({ access: isGranted ? 'granted' : 'denied' }));
    await dispatch(refreshPhoneCalendars());
  };
}
