/** Shows what a phone would hand to another app. */
export async function showSystemSheet(title: string, text: string): Promise<void> {
  const sheet = document.createElement('dialog');
  const closeButton = createElement('button', 'Close');
  closeButton.onclick = () => sheet.close();
  sheet.onclose = () => sheet.remove();
  sheet.append(createElement('h2', title), createElement('p', text), closeButton);
  document.body.append(sheet);
  sheet.showModal();
}

function createElement(tag: string, text: string): HTMLElement {
  const element = document.createElement(tag);
  element.textContent = text;
  return element;
}
