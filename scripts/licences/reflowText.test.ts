import { reflowText } from './reflowText';

const WRAPPED_LINE = 'Permission is hereby granted, free of charge, to any person';

test.each(['\n', '\r\n', '\n    '])('joins lines that are wrapped with %j', (lineBreak) => {
  expect(reflowText(`${WRAPPED_LINE}${lineBreak}obtaining a copy`)).toEqual([
    `${WRAPPED_LINE} obtaining a copy`,
  ]);
});

test('splits paragraphs at blank lines', () => {
  expect(reflowText(`\n${WRAPPED_LINE}\n\n\nSecond\n`)).toEqual([WRAPPED_LINE, 'Second']);
});

test('keeps the line break after a short line', () => {
  expect(reflowText(`PREAMBLE\n${WRAPPED_LINE}`)).toEqual([`PREAMBLE\n${WRAPPED_LINE}`]);
});

test.each(['* Item', '2. Item', 'Copyright 2020'])('keeps the line break before "%s"', (line) => {
  expect(reflowText(`${WRAPPED_LINE}\n${line}`)).toEqual([`${WRAPPED_LINE}\n${line}`]);
});

test('removes heading markers and horizontal rules', () => {
  expect(reflowText('# Fonts\n--------\nTerms')).toEqual(['Fonts', 'Terms']);
});
