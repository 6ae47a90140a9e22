import { useEffect, useRef, useState } from 'react';
import { findMark } from '@/jobs/findMark';
import { makePreview } from '@/jobs/preview';
import type { Photo } from '@/types/job';
import { useServices } from './ServicesContext';

export interface Glance {
  /** The path of an upright preview, or null if none could be made. */
  preview?: string | null;
  marked?: boolean;
}

export type Glances = Partial<Record<string, Glance>>;

/**
 * Looks at the photos' pixels in the background, previews first and then watermarks, and gives
 * what is known so far by photo id. A job pauses it, so that it never makes the user wait.
 */
export function useGlances(photos: Photo[], paused: boolean): Glances {
  const services = useServices();
  const [glances, setGlances] = useState<Glances>({});
  const looksDone = useRef(0);

  useEffect(() => {
    if (paused) return;
    const controller = new AbortController();
    const run = { signal: controller.signal };
    // A photo that does not decode gets its message from the job; here it only lacks a picture.
    const looks: ((photo: Photo) => Promise<Glance>)[] = [
      async photo => ({
        preview: await makePreview(services, photo, { keepOrientation: true }, run).catch(
          () => null
        )
      }),
      async photo => ({ marked: !!(await findMark(services, photo, run).catch(() => null)) })
    ];
    const queue = looks.flatMap(look => photos.map(photo => ({ look, photo })));
    void (async () => {
      for (const { look, photo } of queue.slice(looksDone.current)) {
        const glance = await look(photo);
        if (run.signal.aborted) return;
        looksDone.current++;
        setGlances(known => ({ ...known, [photo.id]: { ...known[photo.id], ...glance } }));
      }
    })();
    return () => controller.abort();
  }, [paused, photos, services]);

  return glances;
}
