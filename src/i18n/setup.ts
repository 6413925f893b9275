import { createInstance } from 'i18next';
import { createMemory } from './memory';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: { app: typeof resources };
  }
}

// i18next reads a half-filled string again, and would take a title such as "{{count}}" for part
// of the template. Values therefore pass through it with its syntax masked.
const MASK = '\ufdd0';
const SYNTAX = `{$${MASK}`;
const mask = (value: string) => value.replace(/[{$\ufdd0]/g, (sign) => MASK + SYNTAX.indexOf(sign));
const unmask = (text: string) =>
  text.replace(/\ufdd0(\d)/g, (_, index: string) => SYNTAX.charAt(Number(index)));

const i18n = createInstance();

void i18n.use({ type: 'postProcessor', name: 'unmask', process: unmask }).init({
  lng: 'en',
  defaultNS: 'app',
  resources: { en: { app: resources } },
  initAsync: false,
  interpolation: { escape: mask },
  postProcess: 'unmask',
});

/** "10,000". Intl would take a frame or two of the launch to wake. */
export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

i18n.services.formatter?.add('number', formatCount);

const translate = i18n.t as (key: string, values?: object) => string;
const recall = createMemory();

export const t = ((key: string, values?: object): string =>
  recall(values ? key + JSON.stringify(values) : key, () => translate(key, values))) as typeof i18n.t;
