import { bundleForPhones } from './expo.mjs';

bundleForPhones(process.argv[2]);
