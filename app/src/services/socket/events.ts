/* eslint-disable @typescript-eslint/no-empty-object-type -- each handler module adds its events. */

/** Events from the server, as `name: payload`. */
export interface ServerEvents {}

/** Events to the server, as `name: { payload, reply }`. */
export interface ClientEvents {}

export type SocketHandlers = {
  [Event in keyof ServerEvents]?: (payload: ServerEvents[Event]) => void;
};
