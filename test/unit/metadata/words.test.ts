import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatBytes } from '@/lang/units';
import { tagWords } from '@/metadata/words';
import { join, zeros } from '../../support/containers/bytes';
import { chunks } from '../../support/containers/png';
import { reviewed } from '../../support/containers/reading';
import { gpsAt, TAG } from '../../support/containers/tags';
import { pngWith, withExif, withXmp } from './files';

test('names, our own words, units and decimals are French in French', async () => {
  const photo = withExif({
    ifd0: { [TAG.orientation]: 6 },
    exif: { [TAG.aperture]: [[18, 10]] },
    gps: gpsAt(48.5, -2.25)
  });
  assert.deepEqual((await reviewed(join(photo, zeros(5000)), 'fr')).shown, {
    'Prise à': ['48,5000° N, 2,2500° O'],
    Ouverture: ['f/1,8'],
    'Données après l’image': [formatBytes(5000, 'fr')],
    Orientation: ['Tournée à droite']
  });
});

test('what a file says is never translated, even where it looks like ours', async () => {
  const file = pngWith(
    chunks.text('Title', 'Landscape'),
    chunks.text('Software', 'Editor 1.5 MB'),
    chunks.text('Aperture', 'Night')
  );
  assert.deepEqual((await reviewed(file, 'fr')).shown, {
    Logiciel: ['Editor 1.5 MB'],
    Titre: ['Landscape'],
    Aperture: ['Night']
  });
});

test('a stored tag shows without its value, and under a name from another release', () => {
  assert.deepEqual(tagWords({ name: 'Other field', value: '' }, 'fr'), {
    name: 'Autre champ',
    value: ''
  });
  assert.deepEqual(tagWords({ name: 'constructor', value: 'x' }, 'fr'), {
    name: 'constructor',
    value: 'x'
  });
});

test('a date is worded, but never moved to this device’s time zone or corrected', () => {
  const inFrench = (value: string) => tagWords({ name: 'Taken on', value }, 'fr').value;
  assert.equal(inFrench('2026-08-14 23:59:07 -11:00'), '14 août 2026, 23:59:07 -11:00');
  assert.deepEqual(['2026-02-31', '14.08.2026'].map(inFrench), ['2026-02-31', '14.08.2026']);
});

test('technical numbers are only counted, while free text among them gets a row', async () => {
  const photo = withXmp({
    'tiff:XResolution': '72/1',
    'dc:format': 'image/jpeg',
    'exif:ExifVersion': 'Studio A'
  });
  assert.deepEqual((await reviewed(photo, 'fr')).shown, {
    'Exif version': ['Studio A'],
    'Détails du format': ['2 champs']
  });
});
