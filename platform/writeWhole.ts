import { OutOfSpace, type Bytes } from '@/storage';
import { Paths, type File } from 'expo-file-system';

/** Resolves only if the file then holds every byte. */
export async function writeWhole(file: File, bytes: Bytes): Promise<void> {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Synchronous in Expo 57, a promise from 58.
    await file.write(bytes);
  } catch (error) {
    // The library gives no code for a full disk, and iOS words it in the user's language.
    throw Paths.availableDiskSpace < bytes.length ? new OutOfSpace() : error;
  }
  // Android returns as usual when the disk took only some of the bytes.
  const size: number | null = file.size;
  if (size === null) throw new Error(`Cannot check ${file.name}`);
  if (size !== bytes.length) throw new OutOfSpace();
}
