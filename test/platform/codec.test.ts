import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { openPicture } from '@/platform/codec';

const held = new Set<object>();
let edits: string[];
let saved: Uint8Array;

function hold<Held extends object>(object: Held) {
  const shared = Object.assign(object, { release: () => held.delete(shared) });
  held.add(shared);
  return shared;
}

function mockManipulate(source: unknown) {
  const context = hold({
    crop: rect => edits.push(`crop ${rect.originX},${rect.originY} ${rect.width}×${rect.height}`),
    resize: size => edits.push(`${size.width}×${size.height}`),
    rotate: degrees => edits.push(`rotate ${degrees}`),
    flip: direction => edits.push(`flip ${direction}`),
    async renderAsync() {
      await Promise.resolve();
      if (!held.has(context)) throw new Error('Job was cancelled');
      if (source === 'corrupt') throw new Error("File 'corrupt' is not readable");
      return hold({ width: 4000, height: 3000, saveAsync: async () => ({ uri: 'saved' }) });
    }
  });
  return context;
}

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: source => mockManipulate(source) },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' }
}));

const open = (uri = 'photo') =>
  openPicture(uri, { take: async () => saved, release: image => image.release() });

beforeEach(() => {
  held.clear();
  edits = [];
  saved = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
});

test('a rendering crops, then resizes, then turns', async () => {
  const crop = { x: 10, y: 20, width: 800, height: 600 };
  await (
    await open()
  ).render({ crop, resize: { width: 400, height: 300 }, turn: 5, format: 'jpeg' });
  expect(edits).toEqual(['crop 10,20 800×600', '400×300', 'rotate 90', 'flip horizontal']);
});

test('a large reduction goes by halves on Android and in one step on iOS', async () => {
  await (await open()).render({ resize: { width: 720, height: 540 }, format: 'jpeg' });
  const halves = Platform.OS === 'android' ? ['2000×1500', '1000×750'] : [];
  expect(edits).toEqual([...halves, '720×540']);
});

test.each(['jpeg', 'png'] as const)(
  'a %s that was cut short is refused, and holds no memory',
  async format => {
    saved = saved.subarray(0, 3);
    const picture = await open();
    await expect(picture.render({ turn: 6, format })).rejects.toMatchObject({
      code: 'not-enough-storage'
    });
    expect(held.size).toBe(1);
    picture.release();
    expect(held.size).toBe(0);
  }
);

test('a corrupt file is not passed off as a missing permission', async () => {
  await expect(open('corrupt')).rejects.toMatchObject({ code: 'decode-failed' });
  expect(held.size).toBe(0);
});
