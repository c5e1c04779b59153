/** Encrypted key-value storage for credentials. Keys contain only letters, digits, `.`, `-`, `_`. */
export type SecureStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};
