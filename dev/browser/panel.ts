interface Panel {
  title: string;
  content: (Node | string)[];
  action: string;
  onAction: () => void;
}

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = style;
  made.append(...children);
  return made;
}

/** A dialog of the browser entry's own, outside the app. Closing it removes it. */
export function showPanel({ title, content, action, onAction }: Panel): HTMLDialogElement {
  const button = element(
    'button',
    `display: block; width: 100%; height: 48px; margin-top: 16px; border: 0; border-radius: 20px;
     background: #0069b4; color: white; font: inherit; font-weight: 600; cursor: pointer`,
    action
  );
  const dialog = element(
    'dialog',
    `box-sizing: border-box; width: 360px; padding: 24px; border: 0; border-radius: 20px;
     box-shadow: 0 8px 48px #0006; color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif`,
    element('h1', 'margin: 0 0 8px; font-size: 20px', title),
    ...content,
    button
  );
  dialog.ariaLabel = title;
  button.addEventListener('click', onAction);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}
