import examples from './examples.json';
import { estimateScenario } from './scenario';

const withDocument = (document) => ({
  year: 2025,
  rules: {},
  cases: [{ serviceDate: '2025. 3. 10.', documents: [document] }],
});

test.each(examples)('$name', (example) => {
  expect(estimateScenario(example)).toEqual(example.want);
});

test('takes amounts and dates as people type them', () => {
  expect(estimateScenario(withDocument({ patientPaid: '12,300원' })).expected).toBe(12_300);
});

test.each([
  [{ patientPaid: -1 }, /whole won/],
  [{ patientPaid: 10, treatmentDate: '2025-02-31' }, /treatmentDate must be a real date/],
  [{ patientPaid: 10, parts: [{ category: 'herbal', amount: 11 }] }, /its parts/],
])('refuses %j', (document, message) => {
  expect(() => estimateScenario(withDocument(document))).toThrow(message);
});
