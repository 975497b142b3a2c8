import { screen } from '@testing-library/react-native';

import { getButton, pressButton, renderApp } from '../support/renderApp';

function renderLicence(name) {
  return renderApp({ initialUrl: `/settings/licence?name=${encodeURIComponent(name)}` });
}

test('About opens the list of packages with their licences', async () => {
  await renderApp({ initialUrl: '/settings/about' });
  await pressButton(/Licences/);
  expect(getButton('@expo/vector-icons, MIT')).toBeOnTheScreen();
});

test('a row opens the licence text of its package', async () => {
  await renderApp({ initialUrl: '/settings/licences' });
  await pressButton(/^@expo\/vector-icons/);
  expect(screen.getByText(/Copyright \(c\) 2015 Joel Arvidsson/)).toBeOnTheScreen();
});

test('Back returns from a licence text to the list', async () => {
  const { view } = await renderApp({ initialUrl: '/settings/licences' });
  await pressButton(/^@expo\/vector-icons/);
  await pressButton('Back');
  expect(view.getPathname()).toBe('/settings/licences');
});

test('a hard-wrapped paragraph is shown without its line breaks', async () => {
  await renderLicence('react');
  expect(screen.getByText(/^Permission is hereby granted/).props.children).not.toContain('\n');
});

test.each([
  ['Font Awesome Free Brands', /Copyright \(c\) 2024 Fonticons, Inc\./],
  ['Material Design Icons', 'Pictogrammers Free License'],
])('the font %s credits its author', async (name, attribution) => {
  await renderLicence(name);
  expect(screen.getByText(attribution)).toBeOnTheScreen();
});

test('a package without a licence file shows the terms that it declares', async () => {
  await renderLicence('react-native-vision-camera');
  expect(screen.getByText(/by Marc Rousavy, is published under the MIT/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

test.each(['/settings/licence?name=unknown', '/settings/licence'])(
  '%s shows the not-found state',
  async (initialUrl) => {
    await renderApp({ initialUrl });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
