export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element has the id "${id}"`);
  return element as Element;
}

export function createElement(tagName: string, className: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}
