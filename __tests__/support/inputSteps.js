import { screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(app, name) {
  await app.user.press(await findButton(name));
}

export async function fillFields(app, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await app.user.paste(await screen.findByLabelText(label), text);
  }
}
