const element = (tag: string, style: string, textContent = '') =>
  Object.assign(document.createElement(tag), {style, textContent});

/** Stands in for a sheet of the phone's own. Gives the label pressed, or nothing for Escape. */
export function showSystemDialog(title: string, text: string, labels: string[]) {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: title,
    style: 'width: 320px; padding: 16px; border-radius: 12px; font-family: system-ui',
  });
  const buttonStyle = 'display: block; width: 100%; min-height: 44px; border-top: 1px solid gray';
  dialog.append(
    element('h2', 'font-weight: bold', title),
    element('p', 'margin: 8px 0; white-space: pre-wrap; overflow-wrap: anywhere', text),
    ...labels.map(label =>
      Object.assign(element('button', buttonStyle, label), {onclick: () => dialog.close(label)}),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise<string>(resolve => {
    dialog.onclose = () => resolve(dialog.returnValue);
  }).finally(() => dialog.remove());
}
