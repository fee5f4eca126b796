import { printAsync } from 'expo-print';
import type { Markup } from '@/utils/markup';

const POINTS_PER_MM = 72 / 25.4;

/** Opens the system's print dialog on a page for a roll of this width. */
export async function printOnRoll(page: Markup, widthMm: number): Promise<void> {
  try {
    await printAsync({ html: page.source, width: Math.round(widthMm * POINTS_PER_MM) });
  } catch (error) {
    // iOS reports a dialog that was closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
