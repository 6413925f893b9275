const MOST_REMEMBERED = 2000;

/** Every row asks for the same few phrases and dates, which i18next and Intl work out afresh each time. */
export function createMemory(): (request: string | number, workOut: () => string) => string {
  const remembered = new Map<string | number, string>();
  return (request, workOut) => {
    let text = remembered.get(request);
    if (text === undefined) {
      if (remembered.size === MOST_REMEMBERED) remembered.clear();
      remembered.set(request, (text = workOut()));
    }
    return text;
  };
}
