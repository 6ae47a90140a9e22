import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAPER } from '@/types/services';
import type { Printer } from '@/types/services';
import { claimByMoving } from './claim';

/** expo-print takes one call at a time. */
const queue = new Mutex();

export const printer: Printer = {
  print: (html, path) =>
    queue.runExclusive(async () => {
      const { width, height, margin } = PAPER;
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      // Without `textZoom`, Android scales the report's text by the phone's font size.
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      await claimByMoving(new File(uri))(path);
    })
};
