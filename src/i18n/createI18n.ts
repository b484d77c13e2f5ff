import {createInstance, type i18n} from 'i18next';
import {resources} from './resources';

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: {en: resources},
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return instance;
}
