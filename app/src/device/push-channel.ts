import type {PushMessage} from '@brakeline/contract';

/** `opened` is true if the user tapped the system's own notification, even to start the app. */
export type PushHandler = (message: PushMessage, arrival: {opened: boolean}) => void;

/** The app's half of a push service. The server's half is its `PushSender`. */
export interface PushChannel {
  /** Gives this device's token, or `null` if the user does not allow notifications. */
  register(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onMessage(handler: PushHandler): () => void;
  /** Gives the token up, so that nothing more arrives for the user who is signing out. */
  unregister(): Promise<void>;
}
