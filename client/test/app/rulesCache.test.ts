import { waitFor } from '@testing-library/react-native';
import { launch, launchIn, phone, restart, settleIn, VILNIUS, wire } from '../support/app.tsx';
import { server } from '../support/server.ts';
import {
  choose,
  findButton,
  moveTo,
  see,
  seeAnswer,
  submitText,
  tap,
  type,
} from '../support/steps.ts';
import { leaveAndReturn } from '../support/system.ts';

const renameGlassBin = (name) =>
  server.edit(`REPLACE INTO bin_overrides (layer_id, bin_id, category_id, local_name)
               VALUES ('${VILNIUS}', 'glass', 'glass', '${name}')`);

/** A suggestion shows that indexing is over, so it cannot use up the short wait for new rules. */
async function chooseSuggestedJar() {
  await type('Describe it', 'glass jar');
  await tap('Glass jar');
}

function serverNamesUnlistedItem(rulesVersion) {
  const reply = {
    itemKey: 'fuel_cell',
    name: 'Fuel cell',
    confidence: 0.9,
    rulesVersion,
    alternatives: [],
  };
  wire.replies('/identify', 200, reply);
}

test('rules that have not changed are not downloaded again', async () => {
  await launchIn(VILNIUS);
  await restart();

  await waitFor(() =>
    expect(wire.requestsTo('/rulesets')).toMatchObject([{ outcome: 200 }, { outcome: 304 }]),
  );
});

test('a console edit is cached at the next launch', async () => {
  await launchIn(VILNIUS);
  const { rulesVersion } = phone.settings();
  await renameGlassBin('Varpas');
  await restart();

  await waitFor(() => expect(phone.cachedRules()[0].version).toBeGreaterThan(rulesVersion));
});

test('a console edit is cached on returning to the app', async () => {
  await launchIn(VILNIUS);
  const { rulesVersion } = phone.settings();
  await renameGlassBin('Didelis varpas');

  leaveAndReturn();

  await waitFor(() => expect(phone.cachedRules()[0].version).toBeGreaterThan(rulesVersion));
});

test('a console edit reaches the next answer with no restart', async () => {
  await launchIn(VILNIUS);
  await renameGlassBin('Stiklo varpas');
  await chooseSuggestedJar();

  expect(await see('Stiklo varpas')).toBeOnTheScreen();
});

test('rules that an answer brought reach the guide offline', async () => {
  await launchIn(VILNIUS);
  await renameGlassBin('Žalias varpas');
  await chooseSuggestedJar();
  await see('Žalias varpas');
  phone.goOffline();

  await tap('Back');
  await tap('Your bins');

  expect(await findButton('Žalias varpas')).toBeOnTheScreen();
});

test('a refresh that hangs does not hold up an item that the cached rules know', async () => {
  await launchIn(VILNIUS);
  await renameGlassBin('Senas varpas');
  wire.hangs('/rulesets');

  await submitText('glass jar');

  expect(await seeAnswer()).toBeOnTheScreen();
});

test('a failed refresh is silent when the cached rules know the item', async () => {
  await launchIn(VILNIUS);
  const { rulesVersion } = phone.settings();
  await renameGlassBin('Naujas varpas');
  wire.breaks('/rulesets');
  await submitText('glass jar');
  await seeAnswer();

  expect(phone.scans()).toMatchObject([{ category_id: 'glass', rules_version: rulesVersion }]);
});

test('an item that current rules lack goes to general waste, with a note of doubt', async () => {
  await launchIn(VILNIUS);
  serverNamesUnlistedItem(phone.settings().rulesVersion);
  await submitText('fuel cell');

  expect(await see('No local rule found')).toBeOnTheScreen();
  expect(await see('General waste')).toBeOnTheScreen();
  expect(await see('Not sure about this one')).toBeOnTheScreen();
});

test('an item that stale rules lack gets Retry, not general waste', async () => {
  await launchIn(VILNIUS);
  serverNamesUnlistedItem(phone.settings().rulesVersion + 1);
  wire.breaks('/rulesets');
  await submitText('fuel cell');

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(phone.scans()).toEqual([]);
});

test('an item gets Retry when the rules come from a server that lags behind the reply', async () => {
  await launchIn(VILNIUS);
  serverNamesUnlistedItem(phone.settings().rulesVersion + 1);

  await submitText('fuel cell');

  expect(await findButton('Retry')).toBeOnTheScreen();
});

test('with no rules cached and none to be had, an item gets Retry', async () => {
  wire.breaks('/rulesets');
  await settleIn(VILNIUS);
  await launch();
  await submitText('battery');

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(phone.scans()).toEqual([]);
});

test('suggestions come from the cache offline', async () => {
  await launchIn(VILNIUS);
  phone.goOffline();
  await restart();
  await type('Describe it', 'banana p');

  expect(await findButton('Banana peel')).toBeOnTheScreen();
});

test('a new region is cached beside the last one', async () => {
  await launchIn(VILNIUS);
  await moveTo('Denmark', 'Aarhus');

  await waitFor(() =>
    expect(phone.cachedRules()).toMatchObject([{ id: VILNIUS }, { id: 'DK-0751' }]),
  );
});

test('a new language is cached as soon as it is chosen', async () => {
  await launchIn(VILNIUS);
  await tap('Settings');
  await tap('Language');
  await choose('Deutsch');

  await waitFor(() =>
    expect(phone.cachedRules()).toMatchObject([{ language: 'en' }, { language: 'de' }]),
  );
});
