import type { ComponentType } from "react";

/** What the app needs from its host. Each entry point hands its own implementations to `App`. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when no Google client id is configured. */
  googleSignIn: GoogleSignIn | null;
  shareFile: (file: SharedFile) => Promise<void>;
};

export type TokenStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/**
 * Mount the picker under its field while it is open. An inline picker calls `onChange` on every
 * change; a dialog calls it once, if confirmed, and then `onClose`.
 */
export type DateTimePickerProps = {
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
};

export type GoogleSignIn = {
  /** Resolves to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
};

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
};
