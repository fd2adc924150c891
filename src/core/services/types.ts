import type { ReceiptInput, Tier } from '@/core/api/generated';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Durable files on the device. Every path is relative to the cache's root. */
export interface MediaCache {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Stores the whole file or nothing. Rejects with StorageFullError when the disk is full. */
  downloadFile(url: string, path: string): Promise<void>;
  getFileUri(path: string): string;
  /** The empty path is the root. */
  deleteDirectory(path: string): Promise<void>;
}

export interface StoryNotification {
  /** A notification replaces any earlier one with the same story id. */
  storyId: string;
  title: string;
  body: string;
  delaySeconds?: number;
}

/** Its asynchronous calls take effect in the order in which they are made. */
export interface Notifier {
  requestPermission(): Promise<void>;
  /** Has no effect without permission. */
  postNotification(notification: StoryNotification): Promise<void>;
  /** Removes the story's notification, whether it is scheduled or already delivered. */
  cancelNotification(storyId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (storyId: string) => void): () => void;
  /** Must be called at module scope, because a headless start renders nothing. */
  defineBackgroundCheck(runCheck: () => Promise<void>): void;
  setBackgroundCheckEnabled(isEnabled: boolean): Promise<void>;
}

export interface PdfSharer {
  sharePdf(fileUri: string, title: string): Promise<void>;
  printPdf(fileUri: string): Promise<void>;
}

export interface ScreenReader {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribeToState(listener: (isEnabled: boolean) => void): () => void;
}

export type PaidTier = Exclude<Tier, 'none'>;

export type PurchaseResult =
  { status: 'purchased'; receipt: ReceiptInput } | { status: 'cancelled' };

export interface BillingService {
  /** Resolves to the tier that the store holds. The server's tier alone grants access. */
  getTier(): Promise<Tier>;
  /** Resolves to the localised monthly prices, or to null when purchases are unavailable. */
  getPrices(): Promise<Record<PaidTier, string> | null>;
  /** Rejects when the purchase fails. */
  purchase(tier: PaidTier): Promise<PurchaseResult>;
  /** Resolves to null when the store holds no subscription. */
  restore(): Promise<ReceiptInput | null>;
  manageUrl(): string;
}

/** What an entry point hands to the app. */
export interface Services {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  billing: BillingService;
  tokenStore: TokenStore;
  mediaCache: MediaCache;
  notifier: Notifier;
  pdfSharer: PdfSharer;
  screenReader: ScreenReader;
}

export type DeviceServices = Omit<Services, 'apiUrl' | 'billing'>;
