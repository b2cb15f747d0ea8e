import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import data from './en/data.json';
import editor from './en/editor.json';
import exporting from './en/exporting.json';
import learn from './en/learn.json';
import library from './en/library.json';
import lookup from './en/lookup.json';
import recovery from './en/recovery.json';
import settings from './en/settings.json';

const catalogue = { common, data, editor, exporting, learn, library, lookup, recovery, settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: catalogue } },
  initAsync: false,
  // React never reads strings as markup, and a title such as "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
