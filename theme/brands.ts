export interface Brand {
  /** A Font Awesome 6 Brands glyph, drawn in white. */
  glyph: string;
  color: string;
}

/** Each row: the glyph, the brand's color, and the normalized names that select it. */
export const BRAND_TABLE: [glyph: string, color: string, ...names: string[]][] = [
  ['airbnb', '#E31C5F', 'airbnb'],
  ['amazon', '#232F3E', 'amazon'],
  ['apple', '#1D1D1F', 'apple', 'icloud'],
  ['atlassian', '#0052CC', 'atlassian', 'jira', 'confluence'],
  ['aws', '#232F3E', 'aws', 'amazonwebservices', 'awssso'],
  ['battle-net', '#0B74D1', 'battlenet', 'blizzard'],
  ['bitbucket', '#0052CC', 'bitbucket'],
  ['cloudflare', '#D9650A', 'cloudflare'],
  ['digital-ocean', '#0069FF', 'digitalocean'],
  ['discord', '#5865F2', 'discord'],
  ['docker', '#1D63ED', 'docker', 'dockerhub'],
  ['dropbox', '#0061FE', 'dropbox'],
  ['ebay', '#0064D2', 'ebay'],
  ['etsy', '#D5641C', 'etsy'],
  ['evernote', '#008F26', 'evernote'],
  ['facebook', '#0866FF', 'facebook'],
  ['figma', '#1E1E1E', 'figma'],
  ['firefox-browser', '#D84315', 'firefox', 'mozilla'],
  ['github', '#24292F', 'github'],
  ['gitlab', '#E24329', 'gitlab'],
  ['google', '#1A73E8', 'google', 'gmail'],
  ['hubspot', '#E0522D', 'hubspot'],
  ['instagram', '#D62976', 'instagram'],
  ['kickstarter-k', '#028858', 'kickstarter'],
  ['linkedin-in', '#0A66C2', 'linkedin'],
  ['linode', '#00893F', 'linode'],
  ['mailchimp', '#241C15', 'mailchimp'],
  ['mastodon', '#6364FF', 'mastodon'],
  ['meta', '#0467DF', 'meta'],
  ['microsoft', '#0067B8', 'microsoft', 'outlook', 'azure'],
  ['npm', '#CB3837', 'npm', 'npmjs'],
  ['patreon', '#1F1F1F', 'patreon'],
  ['paypal', '#003087', 'paypal'],
  ['playstation', '#003791', 'playstation', 'sony'],
  ['python', '#3775A9', 'pypi'],
  ['reddit-alien', '#E63E00', 'reddit'],
  ['salesforce', '#0176D3', 'salesforce'],
  ['shopify', '#5E8E3E', 'shopify'],
  ['slack', '#611F69', 'slack'],
  ['steam-symbol', '#1B2838', 'steam'],
  ['stripe-s', '#635BFF', 'stripe'],
  ['tiktok', '#161823', 'tiktok'],
  ['twitch', '#9146FF', 'twitch'],
  ['uber', '#1F1F1F', 'uber'],
  ['wordpress-simple', '#21759B', 'wordpress'],
  ['x-twitter', '#1F1F1F', 'x', 'twitter'],
  ['yahoo', '#6001D2', 'yahoo'],
];

const BRAND_BY_NAME = new Map<string, Brand>(
  BRAND_TABLE.flatMap(([glyph, color, ...names]) => names.map((name) => [name, { glyph, color }])),
);

/** The label before the suffix of a domain such as "accounts.google.com" or "amazon.co.uk". */
const DOMAIN_NAME = /([a-z0-9-]{1,63}?)(?:\.com?\.[a-z]{2}|\.[a-z]{2,})$/;

/** Matches the whole issuer or its registered domain, so "GitHub Clone" gets no logo. */
export function findBrand(issuer: string): Brand | undefined {
  const text = issuer.trim().toLowerCase();
  const names = [text, DOMAIN_NAME.exec(text)?.[1] ?? ''];
  return names.map((name) => BRAND_BY_NAME.get(name.replace(/[\s._-]/g, ''))).find(Boolean);
}
