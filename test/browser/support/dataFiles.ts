import dataFolder from '../../../platform/dataFolder.json';

/** Writes any `files` given into the browser's data folder, and returns everything that it holds. */
export const dataFilesIn = (page, files = {}) =>
  page.evaluate(
    async ([folder, written]) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opening = indexedDB.open(folder);
      opening.onupgradeneeded = () => opening.result.createObjectStore('files');
      const database = await result(opening);
      const transaction = database.transaction('files', 'readwrite');
      const store = transaction.objectStore('files');
      for (const [name, text] of Object.entries(written)) store.put(new Blob([text]), name);
      const committed = new Promise((resolve) => (transaction.oncomplete = resolve));
      const [names, blobs] = await Promise.all([
        result(store.getAllKeys()),
        result(store.getAll()),
        committed,
      ]);
      database.close();
      const texts = await Promise.all(blobs.map((blob) => blob.text()));
      return Object.fromEntries(names.map((name, index) => [name, texts[index]]));
    },
    [dataFolder.name, files],
  );
