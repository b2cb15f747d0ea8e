/** Word refuses to open a file that holds one of these. */
const NOT_XML = /(?!\t)[\p{Cc}\ufffe\uffff]/gu;

/** Any text, as the content of an element. */
export const xmlText = (text: string) =>
  text
    .replace(/\p{Cs}/gu, '\ufffd')
    .replace(NOT_XML, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');

/** `content` is XML already. Attributes are not escaped, so none may hold the writer's text. */
export function element(
  name: string,
  attributes: Record<string, string | number> = {},
  ...content: string[]
): string {
  const tag = [name, ...Object.entries(attributes).map(([key, value]) => `${key}="${value}"`)];
  return `<${tag.join(' ')}${content.length > 0 ? `>${content.join('')}</${name}>` : '/>'}`;
}
