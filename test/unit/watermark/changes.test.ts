import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Raster, Rect } from '@/types/picture';
import type { Changes, Edit } from '@/types/watermark';
import { findChanges } from '@/watermark/changes';
import { readFineMark, readSturdyMark } from '@/watermark/read';
import { crop, EDITS, paste, resize } from '../../support/pictures/edits';
import { flatPicture, photoLike, withAlpha } from '../../support/pictures/generate';
import { breathe, marked } from '../../support/pictures/marked';
import { decode, rasterOf, sharpOf, sourceOf, toJpeg } from '../../support/pictures/rasters';

const SIZE = { width: 1000, height: 750 };
const PATCH = { x: 600, y: 450, width: 140, height: 105 };
const PATCH_AS_SENT = { x: 480, y: 360, width: 112, height: 84 };
const protectedPhoto = marked(photoLike(SIZE));

const patched = (raster: Raster) => paste(raster, photoLike(PATCH, 9), PATCH.x, PATCH.y);
const edited = async (name: keyof typeof EDITS, raster: Raster) =>
  decode(await EDITS[name](raster));

async function changesOf(stored: Raster, copy: Raster) {
  const source = sourceOf(copy);
  const reading = (await readFineMark(source, breathe)) ?? (await readSturdyMark(source, breathe));
  assert.ok(reading);
  return findChanges(sourceOf(stored), source, reading, SIZE, breathe);
}

function assertOutlines(changes: Changes, ...expected: Rect[]) {
  const sides = ({ x, y, width, height }: Rect) => [x, y, x + width, y + height];
  assert.ok(changes.linedUp);
  const [found, wanted] = [changes.areas, expected].map(areas => areas.flatMap(sides));
  const isNear =
    found.length === wanted.length && found.every((side, i) => Math.abs(side - wanted[i]) <= 24);
  assert.ok(isNear, JSON.stringify(changes.areas));
}

const HAPPENED: [keyof typeof EDITS, Edit[]][] = [
  ['none', []],
  ['jpeg50', []],
  ['messenger', ['resized']],
  ['feed-square', ['resized', 'cropped']],
  ['crop-quarter', ['cropped']],
  ['screenshot', ['resized', 'framed']],
  ['turn90', ['turned']],
  ['mirror', ['mirrored']],
  ['grey', ['toned']],
  ['tone', ['toned']]
];

for (const [name, edits] of HAPPENED) {
  test(`the edit "${name}" is named, and nothing is outlined`, async () => {
    const stored = await protectedPhoto;
    const changes = await changesOf(stored, await edited(name, stored));
    assert.deepEqual(changes, { linedUp: true, edits: [...edits, 'resaved'], areas: [] });
  });
}

test('a crop is lined up under every turn and mirror', async () => {
  const stored = await protectedPhoto;
  const part = await crop(stored, { x: 131, y: 207, width: 600, height: 420 });
  for (const mirror of [false, true]) {
    for (const degrees of [0, 90, 180, 270]) {
      const changes = await changesOf(
        stored,
        await rasterOf(sharpOf(part).flop(mirror).rotate(degrees))
      );
      assertOutlines(changes);
      assert.equal(changes.linedUp && changes.edits.includes('mirrored'), mirror);
    }
  }
});

test("a patch is outlined in the copy's own pixels", async () => {
  const stored = await protectedPhoto;
  assertOutlines(
    await changesOf(stored, await edited('messenger', patched(stored))),
    PATCH_AS_SENT
  );
  const turned = { x: 195, y: 600, width: 105, height: 140 };
  assertOutlines(await changesOf(stored, await edited('turn90', patched(stored))), turned);
  const part = await crop(patched(stored), { x: 403, y: 301, width: 500, height: 400 });
  assertOutlines(await changesOf(stored, part), { ...PATCH, x: 197, y: 149 });
});

test('neither a filter nor a caption bar hides a patch', async () => {
  const stored = await protectedPhoto;
  assertOutlines(await changesOf(stored, await edited('tone', patched(stored))), PATCH);
  const high = { ...PATCH, y: 300 };
  const copy = await edited('caption', paste(stored, photoLike(high, 9), high.x, high.y));
  assertOutlines(await changesOf(stored, copy), { x: 0, y: 600, width: 1000, height: 150 }, high);
});

test("the record's preview can stand in for its image", async () => {
  const stored = await protectedPhoto;
  const preview = await decode(await toJpeg(await resize(stored, 0.72), 80));
  assertOutlines(await changesOf(preview, await edited('messenger', stored)));
  assertOutlines(
    await changesOf(preview, await edited('messenger', patched(stored))),
    PATCH_AS_SENT
  );
});

test('a patch on a blank picture is outlined', async () => {
  const stored = await marked(flatPicture(SIZE, [255, 255, 255]));
  assertOutlines(await changesOf(stored, await edited('jpeg95', patched(stored))), PATCH);
});

test('transparency is no change, whether it is cropped or flattened on white', async () => {
  const stored = await marked(withAlpha(photoLike(SIZE), x => (x % 128 < 72 ? 0 : 255)));
  const part = await crop(stored, { x: 77, y: 201, width: 700, height: 500 });
  assertOutlines(await changesOf(stored, part));
  assertOutlines(await changesOf(stored, await edited('jpeg95', stored)));
});

test('a mark that was moved to another picture is not lined up', async () => {
  for (const picture of [photoLike(SIZE, 2), flatPicture(SIZE, [120, 160, 210])]) {
    const forgery = await marked(picture);
    for (const copy of [forgery, await edited('jpeg95', forgery)]) {
      assert.deepEqual(await changesOf(await protectedPhoto, copy), { linedUp: false });
    }
  }
});
