import type { Archive } from './archive';
import { parseXmlPart } from './xml';

const ESCAPED_CHARACTER = /_x([0-9A-Fa-f]{4})_/g;
const ESCAPE_LENGTH = '_x0000_'.length;

/** Joins the text of `<t>` and `<v>` elements, which covers rich text, and leaves out phonetic runs. */
export class TextCollector {
  private text = '';
  private isInValue = false;
  private isInPhoneticRun = false;

  openElement(name: string): void {
    if (name === 'v' || name === 't') this.isInValue = !this.isInPhoneticRun;
    else if (name === 'rPh') this.isInPhoneticRun = true;
    // Some writers repeat an inline string in a preceding `<v>`.
    else if (name === 'is') this.text = '';
  }

  addText(text: string): void {
    if (this.isInValue) this.text += text;
  }

  closeElement(name: string): void {
    this.isInValue = false;
    if (name === 'rPh') this.isInPhoneticRun = false;
  }

  /** Returns the text collected since the previous call, with escapes such as `_x000D_` decoded. */
  takeText(): string {
    const { text } = this;
    this.text = '';
    if (text.length < ESCAPE_LENGTH || !text.includes('_x')) return text;
    return text.replace(ESCAPED_CHARACTER, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  }
}

export async function readSharedStrings(archive: Archive, path: string): Promise<string[]> {
  const strings: string[] = [];
  const collector = new TextCollector();
  await parseXmlPart(archive, path, {
    onOpen: (name) => collector.openElement(name),
    onText: (text) => collector.addText(text),
    onClose: (name) => {
      if (name === 'si') strings.push(collector.takeText());
      else collector.closeElement(name);
    },
  });
  return strings;
}
