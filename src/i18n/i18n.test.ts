import { expect, test } from 'vitest';
import { TOPICS } from './i18n';

const placeholders = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{\w+/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, inner]) => [key, placeholders(inner)]));

test.each(Object.entries(TOPICS))('%s: German fills in the same values as English', (_topic, { en, de }) => {
  expect(placeholders(de)).toEqual(placeholders(en));
});
