import { matcherOf } from '../filter';

function isFound(query: string, native: string): boolean {
  const line = {
    id: 'a:0',
    startMs: 0,
    endMs: 1000,
    english: 'Hello.',
    native,
  };
  return matcherOf({ mastery: 'all', query }, {})(line);
}

describe('a search', () => {
  it.each([
    ['donde estas', '¿Dónde estás?'],
    ['café', 'One cafe'],
    ['well i dont', "Well, I don't."],
    ['don’t', "I don't."],
    ['well known', 'A well-known song'],
    ['yes no', '- Yes.\n- No.'],
    ['di dau', 'Đi đâu?'],
    ['はいそうです', 'はい、そうです。'],
    ['학교', '학교에 가요.'],
  ])('for %j finds %j', (query, text) => {
    expect(isFound(query, text)).toBe(true);
  });

  it.each([
    ['かき', 'かぎ'],
    ['하', '학교'],
    ['there', 'The rest'],
  ])('for %j does not find %j', (query, text) => {
    expect(isFound(query, text)).toBe(false);
  });

  it('does not match across the end of the English into its translation', () => {
    expect(isFound('hello hola', 'Hola.')).toBe(false);
  });
});
