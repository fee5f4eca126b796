import { documentType } from '@moto/contract/driving';
import { documentsToRenew } from './documents';

const document = (type, fields = {}) => ({ type, status: 'ok', expired: false, expiresOn: null, ...fields });
const others = documentType.exclude(['insurance']).options.map((type) => document(type));
const rejectedLicence = document('licence', { status: 'rejected' });
const lapsed = document('insurance', { expired: true });
const endsToday = document('insurance', { expiresOn: new Date().toISOString().slice(0, 10) });

test.each([
  ['is valid', [document('insurance')], []],
  ['has lapsed', [lapsed], ['insurance']],
  ['has lapsed, with a replacement being checked', [lapsed, document('insurance', { status: 'pending' })], []],
  [
    'is about to lapse, with its renewal rejected',
    [endsToday, document('insurance', { status: 'rejected' })],
    ['insurance'],
  ],
])('a valid licence whose renewal was rejected is not named when the insurance %s', (_state, insurance, named) => {
  expect(documentsToRenew({ documents: [...others, rejectedLicence, ...insurance] })).toEqual(named);
});
