export interface PushSender {
  send(token: string, message: {title: string; body: string}): Promise<void>;
}
