import { pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

defineScreen('wheel');
defineScreen('wheel-empty', { data: 'empty', now: '2027-01-11T09:30' });
defineScreen('month', { path: '/month' });
defineScreen('item-new', { path: '/item/new' });
defineScreen('item-repeat', {
  path: '/item/demo-gym_2027-01-11/edit',
  prepare: (page, texts) => pressButton(page, new RegExp(`^${texts.items.repeat}`)),
});
defineScreen('item-detail', { path: '/item/demo-gym_2027-01-11' });
defineScreen('item-done', { path: '/item/demo-call' });
defineScreen('item-times', { path: '/item/demo-call/times' });
defineScreen('stopwatch', { path: '/session/demo-call', now: '2027-01-11T10:52' });
