import type * as Phone from './background';

// A page has no background task: its own timer goes on sending from a hidden tab.
export const sendsFromBackground: typeof Phone.sendsFromBackground = () => false;
export const startBackgroundPositions: typeof Phone.startBackgroundPositions = () => Promise.resolve();
export const stopBackgroundPositions: typeof Phone.stopBackgroundPositions = () => Promise.resolve();
export const notePositionSent: typeof Phone.notePositionSent = () => undefined;
export const isBatteryRestricted: typeof Phone.isBatteryRestricted = () => Promise.resolve(false);
