import { printAsync } from 'expo-print';
import { systemDialog } from './system-dialog';

const A4_POINTS = { width: 595, height: 842 };

export async function printHtml(html: string): Promise<void> {
  await systemDialog(() => printAsync({ html, ...A4_POINTS })).catch((error) => {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
