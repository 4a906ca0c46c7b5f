import { fireEvent, screen } from 'expo-router/testing-library';

import { listRecords } from '@/lib/records/queries';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { renderApp } from '@dev/testing/renderApp';

test('the return key saves the typed item in the first free slot', async () => {
  const { store } = await renderApp({
    url: '/quick',
    changes: [buildItemChange('office', { startTime: '09:00', durationMin: 180 })],
  });
  const field = screen.getByLabelText('What do you want to plan?');

  fireEvent.changeText(field, 'report 60 min');
  fireEvent(field, 'submitEditing');

  expect(listRecords(store.getState().records, 'item').map(({ data }) => data)).toContainEqual(
    expect.objectContaining({ title: 'report', startTime: '12:00', durationMin: 60 }),
  );
});
