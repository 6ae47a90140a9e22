import type { Codec, Rendering } from '@/types/services';
import { createFakeServices } from '../fakes/services';
import { createStudio } from './studio';

export type Tamper = (bytes: Uint8Array, rendering: Rendering) => Uint8Array | Promise<Uint8Array>;

export const isWhole = ({ crop, resize }: Rendering) => !crop && !resize;

export function studioWithCodec(wrap: (codec: Codec) => Codec) {
  const services = createFakeServices();
  return createStudio({ ...services, codec: wrap(services.codec) });
}

/** A studio whose codec changes each file that it renders, as a phone's might. */
export const studioWithEncoder = (tamper: Tamper) =>
  studioWithCodec(codec => ({
    async open(path) {
      const picture = await codec.open(path);
      return { ...picture, render: async view => tamper(await picture.render(view), view) };
    }
  }));
