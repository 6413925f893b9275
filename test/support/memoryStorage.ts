import { encodeDocument } from '../../src/storage';

const textOf = (utf8) => Buffer.from(utf8).toString();

export const documentText = (tree) => textOf(encodeDocument(tree));

/**
 * Files in memory that fail as a phone's do: a write can stop halfway, and a rename can stop
 * after deleting its destination. `onStep` runs at each such point, and may throw or wait.
 * Contents are text, or a Buffer for bytes that are not.
 */
export function memoryFiles(initial = {}) {
  const files = {
    contents: new Map(Object.entries(initial)),
    onStep: async (_step, _name) => {},

    list: async () =>
      Array.from(files.contents, ([name, content]) => ({ name, size: Buffer.byteLength(content) })),

    async read(name) {
      await files.onStep('read', name);
      return files.contents.get(name)?.toString() ?? null;
    },

    async readBytes(name) {
      await files.onStep('read bytes', name);
      return new Uint8Array(Buffer.from(files.contents.get(name)));
    },

    async remove(name) {
      await files.onStep('remove', name);
      if (!files.contents.delete(name)) throw new Error(`No such file: ${name}`);
    },

    async write(name, utf8) {
      const text = textOf(utf8);
      await files.onStep('write', name);
      files.contents.set(name, text.slice(0, text.length >> 1));
      await files.onStep('half written', name);
      files.contents.set(name, text);
    },

    async rename(from, to) {
      await files.onStep('rename', from);
      if (!files.contents.has(from)) throw new Error(`No such file: ${from}`);
      files.contents.delete(to);
      await files.onStep('destination deleted', from);
      files.contents.set(to, files.contents.get(from));
      files.contents.delete(from);
    },
  };
  return files;
}

export function memoryKeyValues(initial = {}) {
  const contents = new Map(Object.entries(initial));
  return {
    contents,
    getItem: async (key) => contents.get(key) ?? null,
    setItem: async (key, value) => void contents.set(key, value),
  };
}
