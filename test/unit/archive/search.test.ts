import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { searchRecords } from '@/archive/search';
import { sampleEntry } from '../../support/fakes/entries';

const finds = (note, query) =>
  searchRecords([sampleEntry(1, { note }).record], query, 'all').length === 1;

const SAME = [
  ['Été à Noël', 'ETE A NOEL'],
  ['Cafe\u0301.jpg', 'café'],
  ['Straße', 'STRASSE'],
  ['GROẞ', 'gross'],
  ['Œuvre', 'oeuvre'],
  ['Søren Kjær', 'soren kjaer'],
  ['Łódź', 'lodz'],
  ['Đà Nẵng', 'da nang'],
  ['l’été', "l'ete"],
  ['İstanbul ışık', 'istanbul isik'],
  ['ΟΔΟΣ', 'οδόσ'],
  ['Ёлка', 'елка'],
  ['مُحَمَّد', 'محمد'],
  ['ＩＭＧ１', 'img1'],
  ['2020–2021', '2020-2021'],
  ['❤️', '❤']
];

for (const [one, other] of SAME) {
  test(`"${other}" finds "${one}"`, () => {
    assert.ok(finds(one, other));
    assert.ok(finds(`${other}.jpg`, one));
  });
}

test('every word has to match, in any order and in any of the three fields', () => {
  const records = [
    sampleEntry(3, { ownerText: 'Studio B', originalName: 'harbour.jpg' }).record,
    sampleEntry(2, { ownerText: undefined, note: 'Harbour at dawn' }).record,
    sampleEntry(1, { originalName: 'harbour.jpg', note: 'dawn' }).record
  ];
  assert.deepEqual(searchRecords(records, ' dawn\u3000harb ', 'all'), records.slice(1));
  assert.deepEqual(searchRecords(records, 'dawn studio harbour', 'all'), records.slice(2));
  assert.deepEqual(searchRecords(records, 'jpgdawn', 'all'), []);
  assert.deepEqual(searchRecords(records, 'undefined', 'all'), []);
  assert.equal(searchRecords(records, '  ', 'all'), records);
});

test('a query is text, not a pattern', () => {
  assert.ok(!finds('harbour', 'h.*r'));
  assert.ok(finds('draft (2) [old] \\', '(2 [ \\'));
});

test('the filters narrow a search', () => {
  const cleaned = sampleEntry(2, { watermarked: false }).record;
  const watermarked = sampleEntry(1, { cleaned: false }).record;
  const records = [cleaned, watermarked];
  assert.deepEqual(searchRecords(records, '', 'cleaned'), [cleaned]);
  assert.deepEqual(searchRecords(records, 'img', 'watermarked'), [watermarked]);
  assert.deepEqual(searchRecords(records, '0002', 'watermarked'), []);
});

test('a note is found at every keystroke of typing it', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), note =>
    [...note].every((_, at, all) => finds(note, all.slice(0, at + 1).join('')))
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
