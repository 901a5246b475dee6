/** File systems allow 255 bytes. */
const MAX_STEM_BYTE_COUNT = 240;

/** `name` as typed, except for what a file system would read as a path, a hidden file or a control code. */
export function createFileName(name: string, extension: string): string {
  const characters = [...name.replace(/[/\\\u0000-\u001f]/g, '-').replace(/^\./, '-')];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_STEM_BYTE_COUNT) characters.pop();
  return `${characters.join('')}.${extension}`;
}
