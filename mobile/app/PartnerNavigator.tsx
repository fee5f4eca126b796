import type { ReactNode } from 'react';
import { partner } from '@/component/partner/screens';
import { ScreenStack } from './ScreenStack';

export default function PartnerNavigator(): ReactNode {
  return <ScreenStack screens={partner.screens} />;
}
