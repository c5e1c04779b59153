import { describe, expect, it } from 'vitest';
import { sendMessageRequestSchema } from './messages';

const textSchema = sendMessageRequestSchema.shape.text;

describe('the text of a message', () => {
  it('counts an emoji as one character', () => {
    expect(textSchema.safeParse('🏌'.repeat(2000)).success).toBe(true);
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2001), 'Use 2000 characters or fewer'],
    ['only whitespace', ' \n ', 'Write a message first'],
  ])('is invalid with %s', (_description, text, expectedMessage) => {
    expect(textSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
