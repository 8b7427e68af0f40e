import { fireEvent, screen } from '@testing-library/react-native';

export const see = (text) => screen.findByText(text);
export const findButton = (name) => screen.findByRole('button', { name, disabled: false });

export async function tap(name) {
  fireEvent.press(await findButton(name));
}

export async function choose(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitText(text) {
  await type('Describe it', text);
  await tap('Find the bin');
}

export async function submitPhoto() {
  await tap('Take a photo');
  await tap('Take photo');
}

export const seeAnswer = () => see('Why this bin');

/** From Home to an answer and back, for each text. */
export async function lookUp(...texts) {
  for (const text of texts) {
    await submitText(text);
    await seeAnswer();
    await tap('Back');
  }
}

/** From Home, through the region picker and back. */
export async function moveTo(country, region) {
  await tap(/^Change region/);
  await tap(country);
  await type('Search by name', region);
  await choose(region);
  await findButton(`Change region: ${region}`);
}
