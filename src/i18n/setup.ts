import { createInstance } from 'i18next';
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

const translate = i18n.t as (key: string, values?: object) => string;
const MOST_REMEMBERED = 2000;
const remembered = new Map<string, string>();

/** Every row asks for the same few phrases, and i18next looks each up afresh. */
export const t = ((key: string, values?: object): string => {
  const request = values ? key + JSON.stringify(values) : key;
  let text = remembered.get(request);
  if (text === undefined) {
    if (remembered.size === MOST_REMEMBERED) remembered.clear();
    remembered.set(request, (text = translate(key, values)));
  }
  return text;
}) as typeof i18n.t;
