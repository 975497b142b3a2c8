import { searchAccounts } from './accountSearch';
import type { ListedAccount } from './codeList';

const ITEMS = [
  ['GitHub', 'alice'],
  ['GitLab', 'bob+work'],
  ['Société Générale', 'alice'],
  ['示例银行', '王小明'],
].map(([issuer, name]) => ({ account: { issuer, name }, results: [] })) as ListedAccount[];

test.each([
  ['part of an issuer, in any case', 'GIT', ['GitHub', 'GitLab']],
  ['part of a name', 'lic', ['GitHub', 'Société Générale']],
  ['all terms, in any order', ' alice  git ', ['GitHub']],
  ['accented text without its accents', 'societe', ['Société Générale']],
  ['plain text with an accented query', 'gíthub', ['GitHub']],
  ['full-width letters', 'ｈｕｂ', ['GitHub']],
  ['Chinese text', '银行', ['示例银行']],
  ['punctuation literally', '+', ['GitLab']],
  ['nothing for a regular expression', '.*', []],
  ['nothing across the issuer and the name', 'hubalice', []],
])('matches %s', (_description, query, expectedIssuers) => {
  expect(searchAccounts(ITEMS, query).map(({ account }) => account.issuer)).toEqual(
    expectedIssuers,
  );
});

test('returns the same list for a blank query', () => {
  expect(searchAccounts(ITEMS, '  ')).toBe(ITEMS);
});
