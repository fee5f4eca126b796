import type { TableDeclaration } from '../../platform/personal-data';
import { phoneNumbers } from './tables';

/** It stands apart from the other accounts tables because only this folder may import the table. */
export const phoneNumbersDeclaration: TableDeclaration = {
  table: phoneNumbers,
  exported: { never: 'No answer holds a phone number, not even the user’s own.' },
  erased: 'erase',
  aged: 'kept',
};
