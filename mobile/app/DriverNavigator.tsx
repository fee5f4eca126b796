import type { ReactNode } from 'react';
import { driver } from '@/component/driver/screens';
import { ScreenStack } from './ScreenStack';

export default function DriverNavigator(): ReactNode {
  return <ScreenStack screens={driver.screens} />;
}
