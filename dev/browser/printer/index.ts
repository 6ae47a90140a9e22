import type { Printer } from '@/types/services';
import { files } from '../files';
import { paginate } from './paginate';

/** A page can print only through a dialog, so this one draws its PDF itself. */
export const printer: Printer = {
  async print(html, path) {
    // pdf-lib is slow to start, and an import() would need the network at this moment.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { writePdf } = require('./pdf') as typeof import('./pdf');
    await files.write(path, await writePdf(await paginate(html)));
  }
};
