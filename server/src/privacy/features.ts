import { accountsData } from '../accounts/personal-data';
import { addressesData } from '../addresses/personal-data';
import { callsData } from '../calls/personal-data';
import { chatData } from '../chat/personal-data';
import { deskData } from '../desk/personal-data';
import { dispatchData } from '../dispatch/personal-data';
import type { BookingServices } from '../dispatch/services';
import { driversData } from '../drivers/personal-data';
import { feedbackData } from '../feedback/personal-data';
import { geoData } from '../geo/personal-data';
import { jobsData } from '../jobs/personal-data';
import { ledgerData } from '../ledger/personal-data';
import { ordersData } from '../orders/personal-data';
import { paymentsData } from '../payments/personal-data';
import { platformData, type PersonalData } from '../platform/personal-data';
import { restaurantsData } from '../restaurants/personal-data';
import { ridesData } from '../rides/personal-data';
import { supportData } from '../support/personal-data';
import { tariffData } from '../tariff/personal-data';
import { privacyData } from './personal-data';

export type PrivacyServices = BookingServices;

/** Every feature's personal data, by its folder. Each comes after the features that it imports. */
export const personalData: Record<string, PersonalData<PrivacyServices>> = {
  platform: platformData,
  tariff: tariffData,
  accounts: accountsData,
  geo: geoData,
  addresses: addressesData,
  restaurants: restaurantsData,
  jobs: jobsData,
  drivers: driversData,
  support: supportData,
  ledger: ledgerData,
  payments: paymentsData,
  calls: callsData,
  feedback: feedbackData,
  chat: chatData,
  dispatch: dispatchData,
  orders: ordersData,
  rides: ridesData,
  desk: deskData,
  privacy: privacyData,
};
