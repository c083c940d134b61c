import { printAsync } from 'expo-print';

/** iOS rejects with this code when the racer closes the dialog without printing. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';
/** 10 mm in points. iOS takes its margins from here; Android reads the document's `@page` rule. */
const MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Opens the system print dialog, which also saves or shares a PDF. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html, margins: MARGINS }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED_ERROR_CODE) throw error;
  });
}
