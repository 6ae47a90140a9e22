import type { Printer } from '@/types/services';
import { files } from '../files';
import { loadPdf } from '../heavyModules';
import { paginate } from './paginate';

/** A page can print only through a dialog, so this one draws its PDF itself. */
export const printer: Printer = {
  async print(html, path) {
    await files.write(path, await loadPdf().writePdf(await paginate(html)));
  }
};
