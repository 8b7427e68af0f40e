import { expect, test } from 'vitest';
import { readSettings } from '../settings.ts';

test('a bad setting is named', () => {
  expect(() => readSettings({ TRUST_PROXY: 'yes' })).toThrow('TRUST_PROXY');
});

test('an empty setting takes its default', () => {
  expect(readSettings({ PORT: '' }).port).toBe(3001);
});
