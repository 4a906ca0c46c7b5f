import { projectFormSchema } from './projectFormSchema';

const VALID_INPUT = { name: 'Thesis', startDate: '2027-01-11', endDate: '2027-01-11', targetCount: '1' };

function listInvalidFields(fields: Partial<typeof VALID_INPUT>) {
  return projectFormSchema.safeParse({ ...VALID_INPUT, ...fields }).error?.issues.flatMap(({ path }) => path);
}

test.each([' 1000 ', '1,000', '1.000', '1 000'])('the target "%s" is 1000', (targetCount) => {
  expect(projectFormSchema.parse({ ...VALID_INPUT, targetCount }).targetCount).toBe(1000);
});

test.each(['', '0', '-3', '2.5', '0.500', 'ten', '100001'])('the target "%s" is refused', (targetCount) => {
  expect(listInvalidFields({ targetCount })).toEqual(['targetCount']);
});

test.each([' \n', 'x'.repeat(121)])('a blank or oversized name is refused', (name) => {
  expect(listInvalidFields({ name })).toEqual(['name']);
});

test('an end before the start is refused', () => {
  expect(listInvalidFields({ endDate: '2027-01-10' })).toEqual(['endDate']);
});
