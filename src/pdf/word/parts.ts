// The files inside a Word file (ECMA-376). Word is strict about the order of elements.
import { CLEAN_FORMAT } from '@/notebook/cleanCopy/format';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { DUBLIN_CORE, SCHEMAS, WORD_SETTINGS } from './namespaces';
import { twips } from './paragraph';
import { element, xmlText } from './xml';

/** Whoever opens the file has this face, and would not have the page's. */
const FONT = 'Times New Roman';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const PACKAGE = `${SCHEMAS}/package/2006`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const WORD = { 'xmlns:w': `${SCHEMAS}/wordprocessingml/2006/main` };
const MEDIA = 'application/vnd.openxmlformats';

const HEADER = { kind: 'header', file: 'header1.xml' };

const setting = (name: string, value: string | number) => element(name, { 'w:val': value });

function documentOf(paragraphs: string): string {
  const [margin, header] = [twips(CLEAN_FORMAT.margin), twips(CLEAN_FORMAT.header)];
  const section = element(
    'w:sectPr',
    {},
    element('w:headerReference', { 'w:type': 'default', 'r:id': HEADER.kind }),
    element('w:pgSz', { 'w:w': twips(SHEET_WIDTH), 'w:h': twips(SHEET_HEIGHT) }),
    element('w:pgMar', {
      ...{ 'w:top': margin, 'w:right': margin, 'w:bottom': margin, 'w:left': margin },
      ...{ 'w:header': header, 'w:footer': header, 'w:gutter': 0 },
    }),
  );
  const body = element('w:body', {}, paragraphs, section);
  return element('w:document', { ...WORD, 'xmlns:r': LINKS }, body);
}

function pageNumber(): string {
  const mark = (type: string) => element('w:fldChar', { 'w:fldCharType': type });
  const field = [mark('begin'), element('w:instrText', {}, 'PAGE'), mark('separate'), mark('end')];
  const runs = field.map((content) => element('w:r', {}, content));
  const atRight = element('w:pPr', {}, setting('w:jc', 'right'));
  return element('w:hdr', WORD, element('w:p', {}, atRight, ...runs));
}

function styles(): string {
  const halfPoints = 2 * CLEAN_FORMAT.fontSize;
  const font = element(
    'w:rPr',
    {},
    element('w:rFonts', { 'w:ascii': FONT, 'w:cs': FONT, 'w:eastAsia': FONT, 'w:hAnsi': FONT }),
    setting('w:sz', halfPoints),
    setting('w:szCs', halfPoints),
  );
  const normal = { 'w:type': 'paragraph', 'w:styleId': 'Normal', 'w:default': 1 };
  return element(
    'w:styles',
    WORD,
    element('w:docDefaults', {}, element('w:rPrDefault', {}, font), element('w:pPrDefault')),
    element('w:style', normal, setting('w:name', 'Normal'), element('w:qFormat')),
  );
}

/** Without this, Word opens the file in Compatibility Mode. */
function settings(): string {
  const mode = element('w:compatSetting', {
    'w:name': 'compatibilityMode',
    'w:uri': WORD_SETTINGS,
    'w:val': 15,
  });
  const tabs = setting('w:defaultTabStop', twips(CLEAN_FORMAT.indent));
  return element('w:settings', WORD, tabs, element('w:compat', {}, mode));
}

/** It names no author. */
function propertiesOf(title: string, date: Date): string {
  const namespaces = {
    'xmlns:cp': `${PACKAGE}/metadata/core-properties`,
    'xmlns:dc': `${DUBLIN_CORE}/elements/1.1/`,
    'xmlns:dcterms': `${DUBLIN_CORE}/terms/`,
    'xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
  };
  const dates = ['dcterms:created', 'dcterms:modified'].map((name) =>
    element(name, { 'xsi:type': 'dcterms:W3CDTF' }, date.toISOString()),
  );
  const name = element('dc:title', {}, xmlText(title));
  return element('cp:coreProperties', namespaces, name, ...dates);
}

const linksTo = (...links: { Id: string; Type: string; Target: string }[]) =>
  element(
    'Relationships',
    { xmlns: `${PACKAGE}/relationships` },
    ...links.map((link) => element('Relationship', link)),
  );

function contentTypes(wordParts: { kind: string; file: string }[]): string {
  const typeOf = (PartName: string, type: string) =>
    element('Override', { PartName, ContentType: `${MEDIA}-${type}+xml` });
  return element(
    'Types',
    { xmlns: `${PACKAGE}/content-types` },
    element('Default', { Extension: 'rels', ContentType: `${MEDIA}-package.relationships+xml` }),
    element('Default', { Extension: 'xml', ContentType: 'application/xml' }),
    typeOf('/docProps/core.xml', 'package.core-properties'),
    ...wordParts.map(({ kind, file }) =>
      typeOf(`/word/${file}`, `officedocument.wordprocessingml.${kind}`),
    ),
  );
}

/** Each part's path and XML, around the XML of the essay's paragraphs. */
export function partsOf(title: string, paragraphs: string): [path: string, xml: string][] {
  const linked = [
    { ...HEADER, xml: pageNumber() },
    { kind: 'styles', file: 'styles.xml', xml: styles() },
    { kind: 'settings', file: 'settings.xml', xml: settings() },
  ];
  const main = { kind: 'document.main', file: 'document.xml', xml: documentOf(paragraphs) };
  const properties = `${PACKAGE}/relationships/metadata/core-properties`;
  return Object.entries({
    '[Content_Types].xml': contentTypes([main, ...linked]),
    '_rels/.rels': linksTo(
      { Id: 'document', Type: `${LINKS}/officeDocument`, Target: 'word/document.xml' },
      { Id: 'properties', Type: properties, Target: 'docProps/core.xml' },
    ),
    'word/_rels/document.xml.rels': linksTo(
      ...linked.map(({ kind, file }) => ({ Id: kind, Type: `${LINKS}/${kind}`, Target: file })),
    ),
    ...Object.fromEntries([main, ...linked].map(({ file, xml }) => [`word/${file}`, xml])),
    'docProps/core.xml': propertiesOf(title, new Date()),
  }).map(([path, xml]) => [path, DECLARATION + xml]);
}
