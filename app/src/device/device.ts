import type {ComponentType, ReactNode} from 'react';
import type {PushChannel} from './push-channel';

/** What the app needs from the phone or browser that it runs on. An entry point hands one in. */
export interface Device {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  keychain: Keychain;
  /** For what must never be lost: the outbox and preferences. */
  durableStorage: KeyValueStorage;
  /** For copies of the server's data, which are wiped at sign-out. */
  cacheStorage: KeyValueStorage;
  scanner: Scanner;
  photos: Photos;
  DatePicker: ComponentType<DatePickerProps>;
  // A device leaves out what it cannot do, and screens then leave out the control.
  contacts?: Contacts;
  documents?: Documents;
  crashReports?: CrashReports;
  push?: PushChannel;
  openSettings?: () => Promise<void>;
  share?: (text: string) => Promise<void>;
  browserTab?: BrowserTab;
}

export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Every call rejects when it fails. A value may hold about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface CameraAccess {
  /** `askable` can still show the system's prompt; `blocked` changes only in settings. */
  state: 'checking' | 'granted' | 'askable' | 'blocked' | 'no_camera';
  hasTorch: boolean;
  request(): Promise<void>;
}

export interface ViewfinderProps {
  active: boolean;
  torch: boolean;
  /** Called for every frame that shows a QR code. */
  onRead(text: string): void;
  onError(error: Error): void;
}

export interface Scanner {
  useAccess(): CameraAccess;
  /** Fills its parent. Rendered only while access is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** A file on this device. Plain data, so that it can wait in the outbox. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

type PhotoSource = 'camera' | 'gallery';
export type Picked<Value> = Value | 'cancelled' | 'denied';

export interface Photos {
  sources: readonly PhotoSource[];
  /** The photo comes back compressed to the upload limits. */
  pick(source: PhotoSource): Promise<Picked<LocalFile>>;
  /** Copies a file to where neither a restart, an update nor a clean-up removes it. */
  keep(file: LocalFile): Promise<LocalFile>;
  discard(kept: LocalFile): Promise<void>;
  /** Adds a picked or kept file to a multipart form, as its `file` part. */
  appendTo(form: FormData, file: LocalFile): Promise<void>;
}

export interface Documents {
  /** `accept` lists media types or extensions, such as `application/pdf` or `.csv`. */
  pick(accept: readonly string[]): Promise<LocalFile | 'cancelled'>;
}

export interface Contacts {
  /** Opens the system's picker, so that no contact but the chosen one is read. */
  pick(): Promise<Picked<{name: string; phones: string[]}>>;
}

/** Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value?: string;
  min?: string;
  max?: string;
  onChange(day: string): void;
  /** Draws the control that opens the picker. */
  children(open: () => void): ReactNode;
}

export interface CrashReports {
  identify(user: {id: string; role: string} | null): void;
  reportError(error: unknown): void;
  /** `path` is the route's pattern, such as `/orders/:id`, so that it holds nobody's data. */
  reportFailedCall(call: {method: string; path: string; status?: number}): void;
}

export interface BrowserTab {
  /** What every screen's address starts with, such as `/desk`. */
  basePath: string;
  /** Drops the last screen's address and title. */
  reset(): void;
  /** Tells screen readers the language, and the browser's own controls the theme. */
  describe(page: {language: string; dark: boolean}): void;
}
