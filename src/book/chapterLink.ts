/** The id in a link such as `../order/chapter.md`. */
export function linkedChapterId(href: string): string | undefined {
  return /^\.\.\/([a-z0-9-]+)\/chapter\.md$/.exec(href)?.[1];
}
