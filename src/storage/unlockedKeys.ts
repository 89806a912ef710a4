/** The keys of one account. They are in memory only while the app is unlocked. */
export interface UnlockedKeys {
  uid: string;
  keyId: string;
  /** 32 bytes. Encrypts server payloads and file chunks, and keys the derived ids. */
  userKey: Uint8Array;
  /** 32 bytes, specific to this device. Encrypts the local database. */
  databaseKey: Uint8Array;
}
