const TIMEOUT_MS = 5000;

export interface SmsSender {
  send(sms: {to: string; text: string}): Promise<void>;
}

/** Sends through a gateway such as Kannel or Jasmin, whose address holds `{to}` and `{text}`. */
export function gatewaySender(addressTemplate: string): SmsSender {
  return {
    async send({to, text}) {
      const address = addressTemplate
        .replace('{to}', encodeURIComponent(to))
        .replace('{text}', encodeURIComponent(text));
      // A failed fetch may quote the address, which holds the code and the gateway's password.
      const response = await fetch(address, {signal: AbortSignal.timeout(TIMEOUT_MS)}).catch(() => {
        throw new Error('The SMS gateway could not be reached.');
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
    },
  };
}
