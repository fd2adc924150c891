import { Alert } from 'react-native';

const DIALOG_TITLE = 'Fake store';

/** Shows one button for each of `labels`, and resolves to the pressed one. Android fits three. */
export type ShowDialog = <Label extends string>(message: string, labels: Label[]) => Promise<Label>;

export const showPhoneDialog: ShowDialog = (message, labels) =>
  new Promise((resolve) => {
    const buttons = labels.map((label) => ({ text: label, onPress: () => resolve(label) }));
    Alert.alert(DIALOG_TITLE, message, buttons);
  });

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
  style: string,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { textContent, style });
}

export const showBrowserDialog: ShowDialog = (message, labels) =>
  new Promise((resolve) => {
    const dialog = createElement(
      'dialog',
      '',
      'width: 240px; padding: 20px; border: 0; border-radius: 16px; font: 15px/1.4 system-ui',
    );
    const buttons = labels.map((label) => {
      const button = createElement(
        'button',
        label,
        'width: 100%; height: 44px; margin-top: 8px; border: 0; border-radius: 10px; font: inherit',
      );
      button.addEventListener('click', () => {
        dialog.remove();
        resolve(label);
      });
      return button;
    });
    dialog.ariaLabel = DIALOG_TITLE;
    dialog.setAttribute('closedby', 'none');
    dialog.append(
      createElement('h2', DIALOG_TITLE, 'margin: 0; font-size: 18px'),
      createElement('p', message, 'margin: 8px 0'),
      ...buttons,
    );
    document.body.append(dialog);
    dialog.showModal();
  });
