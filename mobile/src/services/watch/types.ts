/** Carries JSON text; features/watch/watchProtocol.ts defines it. */
export interface Watch {
  /** Replaces the state that the system delivers when the watch is next in range. Does nothing without a watch. */
  sendState: (json: string) => Promise<void>;
  /** Messages can arrive late, twice or out of order, and without a screen. */
  setMessageHandler: (handler: (json: string) => Promise<void>) => void;
}
