/** Holds chat keys, apart from the storage that holds the ciphertext. */
export interface KeyStore {
  read(name: string): Promise<string | null>;
  write(name: string, key: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
