const plain = (name: string) => name.normalize('NFC').toLowerCase();

/** "Essay 2.pdf" when "Essay.pdf" is taken. */
export function unusedFileName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map(plain));
  let candidate = name;
  for (let number = 2; taken.has(plain(candidate)); number++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` ${number}$1`);
  }
  return candidate;
}
