import type { ListedAccount } from './codeList';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Keeps the accounts whose issuer or name contains each term, ignoring case and accents. */
export function searchAccounts(
  items: readonly ListedAccount[],
  query: string,
): readonly ListedAccount[] {
  const terms = normalizeSearchText(query).match(/\S+/g);
  if (!terms) return items;
  return items.filter(({ account }) => {
    const labelText = normalizeSearchText(`${account.issuer} ${account.name}`);
    return terms.every((term) => labelText.includes(term));
  });
}
