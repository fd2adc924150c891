import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last enabled button named `name`, which is the one in the topmost sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await userEvent.press(buttons.at(-1)!);
}

export async function selectOption(name: string, role: 'radio' | 'checkbox' = 'radio') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
