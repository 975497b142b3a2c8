import { decodeHex } from '@/tests/support/oathReference';

import { encodeTlv, parseTlvs } from './tlv';

test('encodes a tag, a length and a value', () => {
  expect(encodeTlv(0x71, decodeHex('aabb'))).toEqual(decodeHex('7102 aabb'));
});

test('refuses to encode a value whose length needs the long form', () => {
  expect(() => encodeTlv(0x71, new Uint8Array(128))).toThrow(RangeError);
});

test('parses consecutive TLVs, including an empty one', () => {
  expect(parseTlvs(decodeHex('7400 7102 aabb'))).toEqual([
    { tag: 0x74, value: new Uint8Array() },
    { tag: 0x71, value: decodeHex('aabb') },
  ]);
});

test.each([
  ['7f', 127],
  ['8180', 128],
  ['820101', 257],
])('parses the length field %s as %d', (lengthHex, length) => {
  expect(parseTlvs(decodeHex(`71 ${lengthHex} ${'00'.repeat(length)}`))).toEqual([
    { tag: 0x71, value: new Uint8Array(length) },
  ]);
});

test.each([
  ['a tag without a length', '71'],
  ['a truncated value', '7102 aa'],
  ['a truncated length', '71 8201'],
  ['an indefinite length', '71 80 0000'],
  ['three length bytes', '71 83000001 aa'],
])('rejects %s', (_description, hexText) => {
  expect(() => parseTlvs(decodeHex(hexText))).toThrow(
    expect.objectContaining({ code: 'malformedResponse' }),
  );
});
